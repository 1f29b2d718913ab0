import type { Map as MapLibre } from "maplibre-gl";
import { createContext, useContext } from "react";

/** The browser's map, once its style has loaded. */
export const MapLibreContext = createContext<MapLibre | null>(null);

export const useMapLibre = (): MapLibre => useContext(MapLibreContext)!;
