import { create } from "zustand";
import { liveReading } from "@/domain/locating/banner";
import { landsAround, type NearbyLand } from "@/domain/locating/lands";
import { layerOf } from "@/shared/instances/layers.instance";
import { LAND_KINDS } from "@/shared/interfaces/area";
import { usePosition } from "./position.store";

const AFTER_FIRST_ANSWER_MS = 200;
const WITHOUT_ANSWER_MS = 3000;

interface LandsState {
  /** The WMA and reserve layers may be used now, without holding up the banner. */
  ready: boolean;
  nearby: NearbyLand[];
}

export const useLands = create<LandsState>(() => ({
  ready: false,
  nearby: [],
}));

const refresh = (): void => {
  const live = liveReading(usePosition.getState().reading);
  useLands.setState(({ nearby }) => ({
    ready: true,
    nearby: live
      ? LAND_KINDS.flatMap((kind) =>
          landsAround(kind, layerOf(kind), live.where, nearby),
        )
      : [],
  }));
};

/** Follows the position, from just after the banner's first answer until the returned function is called. */
export const followLands = (): (() => void) => {
  let timer = setTimeout(refresh, WITHOUT_ANSWER_MS);
  const unsubscribe = usePosition.subscribe(({ reading }, previous) => {
    if (useLands.getState().ready) return refresh();
    if (previous.reading.state !== "searching" || reading.state === "searching")
      return;
    clearTimeout(timer);
    timer = setTimeout(refresh, AFTER_FIRST_ANSWER_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
};
