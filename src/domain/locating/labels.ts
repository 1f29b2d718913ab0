import {
  type Bounds,
  isWithin,
  type LonLat,
  metresBetween,
} from "@/domain/geo/point";
import type { AreaCollection } from "@/shared/interfaces/area";
import type { Locator } from "./locator";

/** Even, so that no sample falls under the position at the centre. */
const GRID = 6;

/**
 * A spot for the number of each area in view: its own label point, or, when
 * that is off screen, a sampled point in view that is clear of borders
 * and near the middle.
 */
export const placeLabels = (
  areas: AreaCollection,
  locator: Locator,
  view: Bounds,
): { text: string; point: LonLat }[] => {
  const [west, south, east, north] = view;
  const middle: LonLat = [(west + east) / 2, (south + north) / 2];
  const enoughRoomM = metresBetween([west, south], [east, north]) / 8;
  const best = new Map<string, { point: LonLat; score: number }>();
  for (const { properties } of areas.features) {
    if (isWithin(properties.label, view)) {
      best.set(properties.id, { point: properties.label, score: Infinity });
    }
  }
  for (let cell = 0; cell < GRID * GRID; cell++) {
    const point: LonLat = [
      west + ((east - west) * ((cell % GRID) + 0.5)) / GRID,
      south + ((north - south) * (Math.floor(cell / GRID) + 0.5)) / GRID,
    ];
    const ids = locator.containing(point);
    const toBeat = best.get(ids[0])?.score ?? -Infinity;
    if (ids.length !== 1 || toBeat === Infinity) continue;
    const roomM = Math.min(
      locator.nearestOutline(point).distanceM,
      enoughRoomM,
    );
    const score = roomM - metresBetween(point, middle) / 10;
    if (score > toBeat) best.set(ids[0], { point, score });
  }
  return [...best].map(([text, { point }]) => ({ text, point }));
};
