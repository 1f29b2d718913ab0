import { GpxError } from "@/domain/gpx/gpx-error";
import type { Gpx } from "@/domain/gpx/read-gpx";
import type { DefaultName } from "@/domain/gpx/to-records";
import type { Voice } from "./voice";

export const defaultName =
  ({ t }: Voice): DefaultName =>
  (number) =>
    t("gpx.unnamed", { number });

export const describeReadFailure = ({ t }: Voice, error: unknown): string => {
  const { fault, line } =
    error instanceof GpxError
      ? error
      : { fault: "device" as const, line: undefined };
  const why =
    t(`gpx.faults.${fault}`) + (line ? ` ${t("gpx.atLine", { line })}` : "");
  return t("common.labelled", { label: t("gpx.unreadable"), value: why });
};

/** What an import will leave out or change. */
export const importCaveats = ({ t }: Voice, gpx: Gpx): string[] =>
  (["skippedWaypoints", "skippedTrackPoints", "shortened", "routes"] as const)
    .filter((kind) => gpx[kind] > 0)
    .map((kind) => t(`gpx.${kind}`, { count: gpx[kind] }));

/** Counts waypoints and tracks together, so that a file of tracks does not read "0 imported". */
export const importResult = ({ t }: Voice, gpx: Gpx): string =>
  t("gpx.result", {
    imported: t("gpx.imported", {
      count: gpx.waypoints.length + gpx.tracks.length,
    }),
    skipped: t("gpx.skipped", { count: gpx.skippedWaypoints }),
  });
