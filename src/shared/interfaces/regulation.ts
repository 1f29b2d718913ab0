import type { LayerKind } from "./area";

/** Dates are `YYYY-MM-DD` strings throughout, which sort as they should. */
export interface RegulationSet {
  year: string;
  publishedAt: string;
  licenceYearEnds: string;
  utcOffsetMinutes: number;
  legalLightBeforeSunriseMin: number;
  legalLightAfterSunsetMin: number;
  tipNumber: string;
  layers: Record<LayerKind, { copiedAt: string; toleranceM: number }>;
}
