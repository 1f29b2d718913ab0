import { Camera, type CameraStop, MapView } from "@rnmapbox/maps";
import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAPBOX_STYLE_URL, MAPBOX_TOKEN } from "@/constants";
import type { LonLat } from "@/domain/geo/point";
import { type CameraTarget, withMargins } from "@/domain/geo/view";
import { prepareMapbox } from "@/shared/services/mapbox";
import { BLANK_STYLE, fingerMetres, type MapCanvasProps } from "./map.types";

const STYLE_TIMEOUT_MS = 8000;
const BLANK_JSON = JSON.stringify(BLANK_STYLE);

const stopFor = (target: CameraTarget): CameraStop => {
  if ("centre" in target) return { centerCoordinate: target.centre };
  const [west, south, east, north] = withMargins(target.bounds);
  return { bounds: { ne: [east, north], sw: [west, south] } };
};

export const MapCanvas = ({
  target,
  onView,
  onPress,
  onLongPress,
  online,
  children,
}: MapCanvasProps) => {
  const insets = useSafeAreaInsets();
  const camera = useRef<Camera>(null);
  const zoom = useRef(0);
  const [prepared, setPrepared] = useState(false);
  const [tiles, setTiles] = useState<"trying" | "loaded" | "failed">(
    MAPBOX_TOKEN ? "trying" : "failed",
  );
  const [wasOnline, setWasOnline] = useState(online);

  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && MAPBOX_TOKEN && tiles === "failed") setTiles("trying");
  }

  useEffect(() => void prepareMapbox().then(() => setPrepared(true)), []);

  // A style that cannot load draws nothing at all, not even local outlines.
  useEffect(() => {
    if (!prepared || tiles !== "trying") return;
    const timer = setTimeout(() => setTiles("failed"), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [prepared, tiles]);

  // A change of style mounts a new map, which goes here once that style has loaded.
  const resting = useRef<CameraStop>(stopFor(target));
  useEffect(() => {
    resting.current = {
      ...stopFor(target),
      ...("centre" in target && { zoomLevel: zoom.current }),
    };
    camera.current?.setCamera({ ...resting.current, animationDuration: 400 });
  }, [target]);

  if (!prepared) return null;
  // iOS measures from the safe area already.
  const bottom = 6 + (Platform.OS === "android" ? insets.bottom : 0);
  const blank = tiles === "failed";
  const settle = (outcome: "loaded" | "failed"): void =>
    setTiles((now) => (now === "trying" ? outcome : now));
  return (
    <MapView
      key={String(blank)}
      testID="map"
      style={{ flex: 1 }}
      {...(blank ? { styleJSON: BLANK_JSON } : { styleURL: MAPBOX_STYLE_URL })}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: 12, bottom }}
      attributionPosition={{ left: 100, bottom }}
      onDidFinishLoadingStyle={() => {
        settle("loaded");
        camera.current?.setCamera({ ...resting.current, animationDuration: 0 });
      }}
      onMapLoadingError={() => settle("failed")}
      onCameraChanged={({
        properties: { bounds, center, zoom: zoomLevel },
        gestures,
      }) => {
        zoom.current = zoomLevel;
        if (gestures.isGestureActive)
          resting.current = { centerCoordinate: center, zoomLevel };
        onView([bounds.sw[0], bounds.sw[1], bounds.ne[0], bounds.ne[1]]);
      }}
      onPress={({ geometry }) => {
        const point = geometry.coordinates as LonLat;
        onPress(point, fingerMetres(zoom.current, point));
      }}
      onLongPress={({ geometry }) =>
        onLongPress(geometry.coordinates as LonLat)
      }
    >
      <Camera ref={camera} defaultSettings={stopFor(target)} />
      {children}
    </MapView>
  );
};
