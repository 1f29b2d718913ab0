import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { getEncoding } from "encoding-sniffer/sniffer";

/** Throws a TypeError rather than garble bytes that do not fit the encoding. */
export const decodeText = (bytes: Uint8Array): string =>
  new TextDecoder(getEncoding(bytes, { defaultEncoding: "utf-8" }), {
    fatal: true,
  }).decode(bytes);
