import { MOST_DRAWING_POINTS, type Stroke } from "@/shared/interfaces/drawing";
import type { Bounds } from "./geo/point";
import { thin, toSixDecimals } from "./geo/thin";
import { placeInView } from "./geo/view";

export type Pixel = [x: number, y: number];

/** A finger's path over the map as coordinates, true to about a pixel. Null for a mere tap. */
export const toStroke = (
  path: Pixel[],
  [width, height]: Pixel,
  view: Bounds,
  color: string,
): Stroke | null => {
  const points = thin(path, 1).map(([x, y]) =>
    toSixDecimals(placeInView(view, x / width, y / height)),
  );
  return new Set(points.map(String)).size > 1 ? { points, color } : null;
};

export const fitsOneDrawing = (strokes: Stroke[]): boolean =>
  strokes.reduce((sum, { points }) => sum + points.length, 0) <=
  MOST_DRAWING_POINTS;
