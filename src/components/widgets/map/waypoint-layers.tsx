import { useMemo } from "react";
import { MapLayer, MapSource } from "@/components/ui/map/map-parts";
import { pointOf } from "@/domain/waypoints/find";
import { useSketch } from "@/shared/stores/sketch.store";
import { useWaypoints } from "@/shared/stores/waypoints.store";
import { SPECS } from "./layer-specs";
import { shapes, strokeShapes } from "./shapes";

const Drawings = () => {
  const { waypoints, drawings } = useWaypoints();
  const sketch = useSketch((state) => state.strokes);
  const data = useMemo(
    () =>
      strokeShapes(
        [...waypoints.values()]
          .flatMap(
            ({ drawingId }) => drawings.get(drawingId ?? "")?.strokes ?? [],
          )
          .concat(sketch),
      ),
    [waypoints, drawings, sketch],
  );
  return (
    <MapSource id="drawings" data={data}>
      <MapLayer spec={SPECS.drawing} />
    </MapSource>
  );
};

const Pins = () => {
  const waypoints = useWaypoints((state) => state.waypoints);
  const data = useMemo(
    () =>
      shapes(
        [...waypoints.values()].map((waypoint) => [
          waypoint.id,
          { type: "Point", coordinates: pointOf(waypoint) },
        ]),
      ),
    [waypoints],
  );
  return (
    <MapSource id="pins" data={data}>
      <MapLayer spec={SPECS.pin} />
    </MapSource>
  );
};

export const WaypointLayers = () => (
  <>
    <Drawings />
    <Pins />
  </>
);
