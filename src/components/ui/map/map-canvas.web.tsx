import * as maplibre from "maplibre-gl";
import "maplibre-gl/dist/maplibre-gl.css";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { MANITOBA } from "@/domain/geo/point";
import { withMargins } from "@/domain/geo/view";
import { MapLibreContext } from "./map-context";
import { BLANK_STYLE, fingerMetres, type MapCanvasProps } from "./map.types";

const HOLD_MS = 550;

maplibre.setWorkerUrl(
  `${process.env.EXPO_BASE_URL ?? ""}/maplibre-gl-worker.mjs`,
);

export const MapCanvas = ({
  target,
  onView,
  onPress,
  onLongPress,
  children,
}: MapCanvasProps) => {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<maplibre.Map | null>(null);
  const viewed = useEffectEvent(onView);
  const pressed = useEffectEvent(onPress);
  const held = useEffectEvent(onLongPress);

  useEffect(() => {
    const element = container.current!;
    const created = new maplibre.Map({
      container: element,
      style: BLANK_STYLE,
      bounds: MANITOBA,
      attributionControl: false,
      renderWorldCopies: false,
      dragRotate: false,
      maxPitch: 0,
      maxZoom: 18,
      // Resized below: a screen on top hides this one, and a map of no size loses its view.
      trackResize: false,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    const sizes = new ResizeObserver(
      () => element.clientWidth > 0 && created.resize(),
    );
    sizes.observe(element);

    // MapLibre reports a held finger as a context menu, but not a held mouse button.
    let hold: ReturnType<typeof setTimeout> | undefined;
    let wasHeld = false;
    const release = (): void => clearTimeout(hold);
    created.on("mousedown", ({ lngLat, originalEvent }) => {
      wasHeld = false;
      if (
        originalEvent.button !== 0 ||
        originalEvent.target !== created.getCanvas()
      )
        return;
      hold = setTimeout(() => {
        wasHeld = true;
        held(lngLat.toArray());
      }, HOLD_MS);
    });
    created.on("mouseup", release);
    created.on("mouseout", release);
    created.on("dragstart", release);
    created.on("contextmenu", ({ lngLat }) => held(lngLat.toArray()));
    created.on("click", ({ lngLat }) => {
      if (!wasHeld)
        pressed(
          lngLat.toArray(),
          fingerMetres(created.getZoom(), lngLat.toArray()),
        );
    });
    created.on("move", () => {
      const [[west, south], [east, north]] = created.getBounds().toArray();
      viewed([west, south, east, north]);
    });
    created.once("load", () => setMap(created));
    // For the browser tests, which ask the map what it drew.
    Object.assign(element, { map: created });
    return () => {
      release();
      sizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if ("centre" in target)
      map?.easeTo({ center: target.centre, duration: 400 });
    else
      map?.fitBounds(withMargins(target.bounds), {
        duration: 400,
        linear: true,
      });
  }, [map, target]);

  return (
    <div
      ref={container}
      data-testid="map"
      style={{ position: "absolute", inset: 0, zIndex: 0 }}
    >
      {map && <MapLibreContext value={map}>{children}</MapLibreContext>}
    </div>
  );
};
