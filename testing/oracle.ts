// Slow and plainly right: whole polygons, every edge, great-circle metres.
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";

const { sin, cos, asin, sqrt, min, PI } = Math;
const rad = (degrees) => (degrees * PI) / 180;

const haversine = ([x1, y1], [x2, y2]) =>
  2 *
  6371008.8 *
  asin(
    sqrt(
      sin(rad(y2 - y1) / 2) ** 2 +
        cos(rad(y1)) * cos(rad(y2)) * sin(rad(x2 - x1) / 2) ** 2,
    ),
  );

/** Ternary search along an edge that is straight in degrees. */
const toEdge = (point, a, b) => {
  const at = (t) =>
    haversine(point, [a[0] + (b[0] - a[0]) * t, a[1] + (b[1] - a[1]) * t]);
  let [low, high] = [0, 1];
  while (high - low > 1e-8) {
    const third = (high - low) / 3;
    if (at(low + third) < at(high - third)) high -= third;
    else low += third;
  }
  return at(low);
};

const toOutline = (point, { geometry }) => {
  const rings = geometry.coordinates.flat().map((ring) => ({
    ring,
    away: ring.map((vertex) => haversine(point, vertex)),
  }));
  let best = min(...rings.flatMap(({ away }) => away));
  for (const { ring, away } of rings) {
    for (let i = 1; i < ring.length; i++) {
      // By the triangle inequality, other edges cannot come closer.
      const couldBeCloser =
        (away[i - 1] + away[i] - 1.1 * haversine(ring[i - 1], ring[i])) / 2 <
        best;
      if (couldBeCloser) best = min(best, toEdge(point, ring[i - 1], ring[i]));
    }
  }
  return best;
};

export const survey = ({ features }, point) =>
  features.map((area) => ({
    id: area.properties.id,
    holds: booleanPointInPolygon(point, area),
    distanceM: toOutline(point, area),
  }));

export const slack = (metres) => Math.max(2, metres / 100);
