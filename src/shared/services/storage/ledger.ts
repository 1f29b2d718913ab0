import { once, slices } from "@/domain/pacing";
import { keyValue } from "./key-value";

/**
 * Keys are `hmw/<kind>/<id>`. While a key `hmw/discard/<stem>` exists, every
 * record whose id starts with that stem counts as gone. Writing or removing
 * that one key makes a change to many rows all or nothing, which AsyncStorage
 * does not do on iOS.
 */
export const keyOf = (kind: string, id: string): string => `hmw/${kind}/${id}`;

const DISCARD = keyOf("discard", "");

const isUnder = (key: string, stem: string): boolean =>
  key.startsWith("hmw/") && key.startsWith(stem, key.lastIndexOf("/") + 1);

/** If this fails, the marker stays, and the next launch finishes the job. */
const sweep = async (stem: string): Promise<void> => {
  try {
    const doomed = (await keyValue.keys()).filter(
      (key) => isUnder(key, stem) && key !== DISCARD + stem,
    );
    for (const slice of slices(doomed, 500)) await keyValue.remove(slice);
    await keyValue.remove([DISCARD + stem]);
  } catch {}
};

/** The keys that stood when the app started. */
export const keysAtLaunch = once(async (): Promise<readonly string[]> => {
  const keys = await keyValue.keys();
  const stems = keys
    .filter((key) => key.startsWith(DISCARD))
    .map((key) => key.slice(DISCARD.length));
  for (const stem of stems) await sweep(stem);
  return keys.filter((key) => !stems.some((stem) => isUnder(key, stem)));
});

const mark = async (stem: string): Promise<void> => {
  await keysAtLaunch();
  await keyValue.set([[DISCARD + stem, "1"]]);
};

/** Removes every record whose id starts with `stem`, or none. */
export const discardAll = async (stem: string): Promise<void> => {
  await mark(stem);
  await sweep(stem);
};

/** Keeps all that `write` stores under ids that start with `stem`, or none. */
export const allOrNothing = async (
  stem: string,
  write: () => Promise<void>,
): Promise<void> => {
  await mark(stem);
  try {
    await write();
    await keyValue.remove([DISCARD + stem]);
  } catch (error) {
    await sweep(stem);
    throw error;
  }
};
