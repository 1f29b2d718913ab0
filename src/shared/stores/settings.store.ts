import type { LandKind } from "@/shared/interfaces/area";
import { settingsSchema } from "@/shared/interfaces/settings";
import { createKeptValue } from "./kept-value";

export const {
  useStore: useSettings,
  load: loadSettings,
  update: updateSettings,
} = createKeptValue("settings", settingsSchema, {
  language: null,
  units: "metric",
  hapticCue: true,
  lightBeforeMin: null,
  lightAfterMin: null,
  layers: { wma: false, reserves: false },
  batteryWarned: false,
});

export const showLayer = (kind: LandKind, shown: boolean): Promise<void> =>
  updateSettings(({ layers }) => {
    layers[kind] = shown;
  });
