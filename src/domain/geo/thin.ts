import simplify from "simplify-js";
import type { LonLat } from "./point";

/** The same line with fewer points, off by `degrees` at most. */
export const thin = (line: LonLat[], degrees: number): LonLat[] =>
  simplify(
    line.map(([x, y]) => ({ x, y })),
    degrees,
    true,
  ).map(({ x, y }) => [x, y]);

/** A tenth of a metre, which keeps stored points short. */
export const toSixDecimals = ([lon, lat]: LonLat): LonLat => [
  Math.round(lon * 1e6) / 1e6,
  Math.round(lat * 1e6) / 1e6,
];
