import type { LonLat } from "@/domain/geo/point";
import { thin } from "@/domain/geo/thin";
import type { TrackPoint } from "@/shared/interfaces/track";

/** About two metres. */
const DRAWN_WITHIN_DEGREES = 0.00002;

/** A stretch of one segment, thinned for the map. */
export interface Stretch {
  segment: number;
  points: LonLat[];
}

const gather = (stretches: Stretch[]): Stretch[] => {
  const joined: Stretch[] = [];
  for (const { segment, points } of stretches) {
    const last = joined[joined.length - 1];
    if (last?.segment === segment) last.points.push(...points);
    else joined.push({ segment, points: [...points] });
  }
  return joined;
};

export const toStretches = (batch: TrackPoint[]): Stretch[] =>
  gather(
    batch.map(([segment, lon, lat]) => ({ segment, points: [[lon, lat]] })),
  ).map(({ segment, points }) => ({
    segment,
    points: thin(points, DRAWN_WITHIN_DEGREES),
  }));

/** Stands for a batch that cannot be read, so that no line is drawn across it. */
export const BREAK: Stretch = { segment: -1, points: [] };

/** One line for each segment. */
export const toLines = (stretches: Stretch[]): LonLat[][] =>
  gather(stretches)
    .map(({ points }) => points)
    .filter((points) => points.length > 0);
