import type { Feature, FeatureCollection, MultiPolygon } from "geojson";
import type { Bilingual } from "./language";

export interface AreaProperties {
  /** A GHA's number, or the name of a WMA or reserve. */
  id: string;
  /** A point well inside the area. */
  label: [lon: number, lat: number];
}

export type Area = Feature<MultiPolygon, AreaProperties>;
export type AreaCollection = FeatureCollection<MultiPolygon, AreaProperties>;

export const LAND_KINDS = ["wma", "reserves"] as const;
export type LandKind = (typeof LAND_KINDS)[number];

export const LAYER_KINDS = ["gha", ...LAND_KINDS] as const;
export type LayerKind = (typeof LAYER_KINDS)[number];

/** Null is "not in this data", which is not the same as "none". */
export interface ManagementArea {
  id: string;
  description: Bilingual | null;
  hunting: Bilingual | null;
  vehicles: Bilingual | null;
  species: Bilingual[];
}

export interface Town {
  id: string;
  point: [lon: number, lat: number];
}
