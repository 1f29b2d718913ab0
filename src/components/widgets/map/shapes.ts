import type { FeatureCollection, Geometry } from "geojson";

/** Shapes for a map source, each with the id that its layers pick it by. */
export const shapes = (
  entries: [id: string, geometry: Geometry][],
): FeatureCollection => ({
  type: "FeatureCollection",
  features: entries.map(([id, geometry]) => ({
    type: "Feature",
    properties: { id },
    geometry,
  })),
});
