import type { Offsets } from "@/domain/legal-light";
import { createLocator, type Layer } from "@/domain/locating/locator";
import type { Area, AreaCollection, LayerKind } from "@/shared/interfaces/area";
import type { RegulationSet } from "@/shared/interfaces/regulation";

export const regulation: RegulationSet = require("@/assets/generated/regulation.json");

export const lawOffsets: Offsets = {
  beforeMin: regulation.legalLightBeforeSunriseMin,
  afterMin: regulation.legalLightAfterSunsetMin,
};

// Required on first use, so that no layer holds up another's first answer.
const SOURCES: Record<LayerKind, () => AreaCollection> = {
  gha: () => require("@/assets/generated/gha.json"),
  wma: () => require("@/assets/generated/wma.json"),
  reserves: () => require("@/assets/generated/reserves.json"),
};

const layers: Partial<Record<LayerKind, Layer>> = {};

export const areasOf = (kind: LayerKind): AreaCollection => SOURCES[kind]();

export const layerOf = (kind: LayerKind): Layer =>
  (layers[kind] ??= {
    locator: createLocator(areasOf(kind)),
    toleranceM: regulation.layers[kind].toleranceM,
  });

export const findGha = (number: string | null): Area | undefined =>
  areasOf("gha").features.find(({ properties }) => properties.id === number);
