import {
  CircleLayer,
  FillLayer,
  LineLayer,
  MarkerView,
  PointAnnotation,
  ShapeSource,
} from "@rnmapbox/maps";
import { createContext, type ReactElement, useContext } from "react";
import { View } from "react-native";
import type { LonLat } from "@/domain/geo/point";
import { Text } from "../text";
import {
  HANDLE_CLASSES,
  idFilter,
  type MapHandleProps,
  type MapLabelsProps,
  type MapLayerProps,
  type MapSourceProps,
} from "./map.types";

const LAYERS = { fill: FillLayer, line: LineLayer, circle: CircleLayer };

const SourceId = createContext("");

/** Each render sends all of `data` to the map again, so render it only when that changes. */
export const MapSource = ({ id, data, children }: MapSourceProps) => (
  <SourceId value={id}>
    <ShapeSource id={id} shape={data}>
      {children as ReactElement[]}
    </ShapeSource>
  </SourceId>
);

const camelCase = (name: string): string =>
  name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());

export const MapLayer = ({ spec, only, hidden }: MapLayerProps) => {
  const Layer = LAYERS[spec.type] as typeof FillLayer;
  const paint = Object.entries(spec.paint).map(([name, value]) => [
    camelCase(name),
    value,
  ]);
  return (
    <Layer
      id={spec.id}
      sourceID={useContext(SourceId)}
      filter={only && idFilter(only)}
      style={{
        ...Object.fromEntries(paint),
        visibility: hidden ? "none" : "visible",
      }}
    />
  );
};

/** Views, as Mapbox's own text needs glyphs from the network. */
export const MapLabels = ({ labels }: MapLabelsProps) =>
  labels.map(({ text, point }) => (
    <MarkerView
      key={`${text} ${point}`}
      coordinate={point}
      pointerEvents="none"
    >
      <Text kind="heading" className="text-dusk-pale">
        {text}
      </Text>
    </MarkerView>
  ));

export const MapHandle = ({ point, label, onDrop }: MapHandleProps) => (
  <PointAnnotation
    id="handle"
    coordinate={point}
    draggable
    onDragEnd={({ geometry }) => onDrop(geometry.coordinates as LonLat)}
  >
    <View aria-label={label} className={HANDLE_CLASSES} />
  </PointAnnotation>
);
