import type { Feature, FeatureCollection, MultiPolygon } from "geojson";

export interface AreaProperties {
  /** A GHA's number, or the name of a WMA or reserve. */
  id: string;
  /** A point well inside the area. */
  label: [lon: number, lat: number];
}

export type Area = Feature<MultiPolygon, AreaProperties>;
export type AreaCollection = FeatureCollection<MultiPolygon, AreaProperties>;

export type LandKind = "wma" | "reserves";
export type LayerKind = "gha" | LandKind;
