import { create } from "zustand";
import { type Bounds, type LonLat, MANITOBA } from "@/domain/geo/point";
import type { CameraTarget } from "@/domain/geo/view";

interface MapState {
  /** Where the camera was last sent. */
  target: CameraTarget;
  /** What is on screen now. */
  view: Bounds;
  /** A line leads from the position to the nearest border. */
  pointsToBorder: boolean;
  /** The place that a search led to. */
  found: { text: string; point: LonLat } | null;
  /** The species whose GHAs are highlighted. */
  species: string | null;
  overlay: "drawing" | "recording" | null;
}

export const useMapState = create<MapState>(() => ({
  target: { bounds: MANITOBA },
  view: MANITOBA,
  pointsToBorder: false,
  found: null,
  species: null,
  overlay: null,
}));

export const moveCamera = (target: CameraTarget): void =>
  useMapState.setState({ target });
