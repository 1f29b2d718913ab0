import { readAreaNumber } from "./locating/area-number";

/** Text without its case, accents or punctuation. */
export const fold = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .replace(/œ/g, "oe")
    .replace(/[\s.,;:()"«»/_–—-]+/g, " ")
    .trim();

/** A test of folded text: it must hold each of the query's words. */
export const matcher = (query: string): ((folded: string) => boolean) => {
  const words = fold(query).split(" ");
  return (folded) => words.every((word) => folded.includes(word));
};

/** The matches, best first: the whole name, then its start, then a word's start, then the rest. */
export const rankByName = <T extends { folded: string }>(
  entries: T[],
  query: string,
): T[] => {
  const wanted = fold(query);
  if (!wanted) return [];
  const matches = matcher(query);
  const ranks: T[][] = [[], [], [], []];
  for (const entry of entries) {
    const { folded } = entry;
    if (!matches(folded)) continue;
    ranks[
      folded === wanted
        ? 0
        : folded.startsWith(wanted)
          ? 1
          : folded.includes(` ${wanted}`)
            ? 2
            : 3
    ].push(entry);
  }
  return ranks.flat();
};

/** Of GHA numbers in natural order, those that a typed number begins. All of them until one is typed. */
export const findAreaNumbers = (numbers: string[], query: string): string[] => {
  if (/^(gha|zcg)?$/.test(fold(query))) return numbers;
  const wanted = readAreaNumber(query);
  return wanted ? numbers.filter((number) => number.startsWith(wanted)) : [];
};
