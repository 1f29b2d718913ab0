import type { FeatureCollection } from "geojson";
import type { ReactNode } from "react";
import type { Bounds, LonLat } from "@/domain/geo/point";
import type { CameraTarget } from "@/domain/geo/view";
import theme from "@/theme.json";

/** A layer in the style language that Mapbox and MapLibre share. */
export interface LayerSpec {
  id: string;
  type: "fill" | "line" | "circle";
  paint: Record<string, unknown>;
}

export interface MapCanvasProps {
  /** The camera moves whenever this is a new object. */
  target: CameraTarget;
  onView: (view: Bounds) => void;
  /** `fingerM` is how much ground a fingertip covers. */
  onPress: (point: LonLat, fingerM: number) => void;
  onLongPress: (point: LonLat) => void;
  /** When this changes, a base map that failed is tried again. */
  online: boolean;
  children: ReactNode;
}

export interface MapSourceProps {
  id: string;
  data: FeatureCollection;
  children: ReactNode;
}

export interface MapLayerProps {
  spec: LayerSpec;
  /** Draws only the features with one of these as their `id` property. */
  only?: string[];
  hidden?: boolean;
}

export interface MapLabelsProps {
  labels: { text: string; point: LonLat }[];
}

export interface MapHandleProps {
  point: LonLat;
  label: string;
  onDrop: (point: LonLat) => void;
}

export const BLANK_STYLE = {
  version: 8 as const,
  sources: {},
  layers: [
    {
      id: "blank",
      type: "background" as const,
      paint: { "background-color": theme.colors.night },
    },
  ],
};

export const NO_FEATURES: FeatureCollection = {
  type: "FeatureCollection",
  features: [],
};

export const HANDLE_CLASSES =
  "h-14 w-14 rounded-full border-2 border-dashed border-amber";

/** Both engines draw the equator 512 points long at zoom 0. */
export const fingerMetres = (zoom: number, [, lat]: LonLat): number =>
  (24 * 40_075_017 * Math.cos((lat * Math.PI) / 180)) / (512 * 2 ** zoom);

export const idFilter = (
  ids: string[],
): ["in", ["get", "id"], ["literal", string[]]] => [
  "in",
  ["get", "id"],
  ["literal", ids],
];
