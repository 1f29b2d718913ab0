import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";
import type { KeyValue } from "./key-value";

// In a browser, AsyncStorage would sit on localStorage and its 5 MB.
const store = createStore("hunting-map-waypoint", "records");

export const keyValue: KeyValue = {
  keys: () => keys<string>(store),
  get: async (wanted) =>
    (await getMany<string | undefined>(wanted, store)).map(
      (text) => text ?? null,
    ),
  set: (entries) => setMany(entries, store),
  remove: (unwanted) => delMany(unwanted, store),
};
