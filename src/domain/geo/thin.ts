import simplify from "simplify-js";
import type { LonLat } from "./point";

/** The same line with fewer points, off by `tolerance` at most, in its own units. */
export const thin = (line: LonLat[], tolerance: number): LonLat[] =>
  simplify(
    line.map(([x, y]) => ({ x, y })),
    tolerance,
    true,
  ).map(({ x, y }) => [x, y]);

/** A tenth of a metre, which keeps stored points short. */
export const toSixDecimals = ([lon, lat]: LonLat): LonLat => [
  Math.round(lon * 1e6) / 1e6,
  Math.round(lat * 1e6) / 1e6,
];
