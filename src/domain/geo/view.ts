import type { Area } from "@/shared/interfaces/area";
import {
  type Bounds,
  boundsOf,
  type LonLat,
  RADIANS_PER_DEGREE,
  shift,
} from "./point";

/** Bounds to fit, or a centre to pan to at the same zoom. */
export type CameraTarget = { bounds: Bounds } | { centre: LonLat };

/** Frames the points, with at least `roomM` around them. */
export const frame = (points: LonLat[], roomM: number): { bounds: Bounds } => {
  const [west, south, east, north] = boundsOf(points);
  const [left, bottom] = shift([west, south], -roomM, -roomM);
  const [right, top] = shift([east, north], roomM, roomM);
  // A Mercator map ends at 85°.
  const onMap = (lat: number): number => Math.max(-85, Math.min(85, lat));
  return {
    bounds: [
      Math.max(left, -180),
      onMap(bottom),
      Math.min(right, 180),
      onMap(top),
    ],
  };
};

export const frameArea = ({ geometry }: Area): CameraTarget =>
  frame(geometry.coordinates.flat(2) as LonLat[], 500);

const mercatorY = (lat: number): number =>
  Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));

/** The place at a share of the way across and down a flat, north-up map. */
export const placeInView = (
  [west, south, east, north]: Bounds,
  across: number,
  down: number,
): LonLat => {
  const y = mercatorY(north) + (mercatorY(south) - mercatorY(north)) * down;
  return [
    west + (east - west) * across,
    Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE,
  ];
};

/** The part of the map that the banner and the buttons leave clear. */
export const clearPart = (view: Bounds): Bounds =>
  boundsOf([placeInView(view, 0.03, 0.3), placeInView(view, 0.97, 0.85)]);

/** A view in which the bounds stay clear of the banner and the buttons, and keep their centre. */
export const withMargins = (bounds: Bounds): Bounds =>
  frame([placeInView(bounds, -0.07, -0.55), placeInView(bounds, 1.07, 1.55)], 0)
    .bounds;
