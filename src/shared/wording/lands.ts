import type { NearbyLand } from "@/domain/locating/lands";
import type { AreaRef } from "@/domain/locating/tap";
import type { Voice } from "./voice";

const WMA_NAME = /^(.+) Wildlife Management Area$/;

/** Reserves keep their registered names, which the data has in English only. */
export const areaName = ({ t }: Voice, { kind, id }: AreaRef): string => {
  if (kind === "gha") return t("common.gha", { area: id });
  const name = kind === "wma" && WMA_NAME.exec(id)?.[1];
  return name ? t("lands.wmaName", { name }) : id;
};

export const landLine = (voice: Voice, land: NearbyLand): string =>
  voice.t(land.certain ? "lands.inside" : "lands.near", {
    name: areaName(voice, land),
  });
