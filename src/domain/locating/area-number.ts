/** Natural order: 2, 2A, 9, 10, 13A. */
export const compareAreaNumbers = (a: string, b: string): number =>
  parseInt(a, 10) - parseInt(b, 10) || (a < b ? -1 : a > b ? 1 : 0);

/** "13a", " 013 A" and "GHA 13A" are all 13A. Null if it is no GHA number. */
export const readAreaNumber = (text: string): string | null => {
  const match =
    /^(?:GHA|ZCG|ZONE|AREA)?[\s#-]*0*([1-9]\d{0,2})[\s-]*([A-Z]?)$/.exec(
      text.normalize("NFKC").trim().toUpperCase(),
    );
  return match && match[1] + match[2];
};
