import { offlineManager } from "@rnmapbox/maps";
import { MAPBOX_STYLE_URL, MAPBOX_TOKEN } from "@/constants";
import { MANITOBA } from "@/domain/geo/point";
import { prepareMapbox } from "./mapbox";

export type PackStatus =
  | { state: "unavailable" | "absent" | "complete" | "failed" }
  | { state: "downloading"; share: number };

const PACK = "manitoba";

/** Zoom 11 would take the province past Mapbox's limit of 750 tile packs. */
const MAX_ZOOM = 10;

interface Counts {
  completedResourceCount: number;
  requiredResourceCount: number;
}

/** iOS can call a failed download complete, so only the counts are believed. */
const shareDone = (counts: Counts): number =>
  counts.requiredResourceCount > 0
    ? counts.completedResourceCount / counts.requiredResourceCount
    : 0;

export const readPackStatus = async (): Promise<PackStatus> => {
  if (!MAPBOX_TOKEN) return { state: "unavailable" };
  await prepareMapbox();
  const counts = await (await offlineManager.getPack(PACK))?.status();
  return { state: counts && shareDone(counts) >= 1 ? "complete" : "absent" };
};

/** Resolves when the download has begun. */
export const downloadPack = async (
  report: (status: PackStatus) => void,
): Promise<void> => {
  await prepareMapbox();
  // An unfinished pack holds the name.
  await offlineManager.deletePack(PACK);
  const [west, south, east, north] = MANITOBA;
  let failed = false;
  await offlineManager.createPack(
    {
      name: PACK,
      styleURL: MAPBOX_STYLE_URL,
      bounds: [
        [east, north],
        [west, south],
      ],
      minZoom: 0,
      maxZoom: MAX_ZOOM,
    },
    (_, counts) => {
      const share = shareDone(counts);
      if (!failed)
        report(
          share >= 1 ? { state: "complete" } : { state: "downloading", share },
        );
    },
    () => {
      failed = true;
      report({ state: "failed" });
    },
  );
};
