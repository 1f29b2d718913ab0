const LONGEST_SIDE = 2048;

/** The one side to shrink, or null if the photo is small enough. Giving both would distort it. */
export const shrinkTo = (
  width: number,
  height: number,
): { width: number } | { height: number } | null => {
  if (Math.max(width, height) <= LONGEST_SIDE) return null;
  return width >= height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
};
