import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { MapLayer, MapSource } from "@/components/ui/map/map-parts";
import { toLines, toStretches } from "@/domain/tracks/lines";
import { useTracks } from "@/shared/stores/tracks.store";
import { SPECS } from "./layer-specs";
import { trackShapes } from "./shapes";

const [LINE, START] = [["line"], ["start"]];

const FinishedTracks = () => {
  const tracks = useTracks(
    useShallow(({ finished, stretches }) =>
      [...finished.keys()].map((id) => stretches.get(id)),
    ),
  );
  const data = useMemo(
    () => trackShapes(tracks.flatMap((stretches) => toLines(stretches ?? []))),
    [tracks],
  );
  return (
    <MapSource id="tracks" data={data}>
      <MapLayer spec={SPECS.track} only={LINE} />
      <MapLayer spec={SPECS.trackStart} only={START} />
    </MapSource>
  );
};

/** In a source of its own, as it changes with every point. */
const ActiveTrack = () => {
  const tail = useTracks(({ active }) => active?.tail);
  const stored = useTracks(({ active, stretches }) =>
    stretches.get(active?.id ?? ""),
  );
  const data = useMemo(
    () => trackShapes(toLines([...(stored ?? []), ...toStretches(tail ?? [])])),
    [stored, tail],
  );
  return (
    <MapSource id="active-track" data={data}>
      <MapLayer spec={SPECS.activeTrack} only={LINE} />
    </MapSource>
  );
};

export const TrackLayers = () => (
  <>
    <FinishedTracks />
    <ActiveTrack />
  </>
);
