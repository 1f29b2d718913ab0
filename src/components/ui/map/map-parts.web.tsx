import * as maplibre from "maplibre-gl";
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
} from "react";
import theme from "@/theme.json";
import { useMapLibre } from "./map-context";
import {
  HANDLE_CLASSES,
  idFilter,
  type MapHandleProps,
  type MapLabelsProps,
  type MapLayerProps,
  type MapSourceProps,
  NO_FEATURES,
} from "./map.types";

const SourceId = createContext("");

// Sources and layers last as long as their map, and stack in the order that they are rendered.
export const MapSource = ({ id, data, children }: MapSourceProps) => {
  const map = useMapLibre();
  useLayoutEffect(() => {
    if (!map.getSource(id))
      map.addSource(id, { type: "geojson", data: NO_FEATURES });
    void map.getSource<maplibre.GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);
  return <SourceId value={id}>{children}</SourceId>;
};

const useLayer = (spec: { id: string }): maplibre.Map => {
  const map = useMapLibre();
  const source = useContext(SourceId);
  useEffect(() => {
    if (!map.getLayer(spec.id))
      map.addLayer({ ...spec, source } as maplibre.LayerSpecification);
  }, [map, spec, source]);
  return map;
};

export const MapLayer = ({ spec, only, hidden }: MapLayerProps) => {
  const map = useLayer(spec);
  useEffect(() => {
    map.setFilter(spec.id, only && idFilter(only));
    map.setLayoutProperty(spec.id, "visibility", hidden ? "none" : "visible");
  }, [map, spec, only, hidden]);
  return null;
};

// With no glyph server in the style, MapLibre draws text in the page's own font.
const LABELS = {
  id: "labels",
  type: "symbol",
  layout: {
    "text-field": ["get", "text"],
    "text-font": [theme.fonts.display],
    "text-size": 14,
  },
  paint: {
    "text-color": theme.colors["dusk-pale"],
    "text-halo-color": theme.colors.night,
    "text-halo-width": 1.5,
  },
};

const LabelLayer = () => {
  useLayer(LABELS);
  return null;
};

export const MapLabels = ({ labels }: MapLabelsProps) => {
  const data = useMemo(
    (): MapSourceProps["data"] => ({
      type: "FeatureCollection",
      features: labels.map(({ text, point }) => ({
        type: "Feature",
        properties: { text },
        geometry: { type: "Point", coordinates: point },
      })),
    }),
    [labels],
  );
  return (
    <MapSource id="labels" data={data}>
      <LabelLayer />
    </MapSource>
  );
};

export const MapHandle = ({ point, label, onDrop }: MapHandleProps) => {
  const map = useMapLibre();
  const marker = useRef<maplibre.Marker>(null);
  const dropped = useEffectEvent(onDrop);

  useEffect(() => {
    const element = document.createElement("div");
    element.className = `${HANDLE_CLASSES} cursor-grab`;
    element.setAttribute("aria-label", label);
    element.addEventListener("click", (event) => event.stopPropagation());
    const created = new maplibre.Marker({ element, draggable: true })
      .setLngLat([0, 0])
      .addTo(map);
    created.on("dragend", () => dropped(created.getLngLat().toArray()));
    marker.current = created;
    return () => void created.remove();
  }, [map, label]);

  useEffect(() => void marker.current?.setLngLat(point), [map, label, point]);
  return null;
};
