import type { Language } from "@/shared/interfaces/language";
import { banner } from "./banner";
import { common } from "./common";
import { coordinates } from "./coordinates";
import { map } from "./map";
import { lands } from "./lands";
import { seasons } from "./seasons";
import { settings } from "./settings";
import { sun } from "./sun";
import { tip } from "./tip";
import { gpx } from "./gpx";
import { pro } from "./pro";
import { share } from "./share";
import { tracks } from "./tracks";
import { waypoints } from "./waypoints";
import { weather } from "./weather";

const texts = (language: Language) => ({
  common: common[language],
  banner: banner[language],
  coordinates: coordinates[language],
  map: map[language],
  lands: lands[language],
  seasons: seasons[language],
  settings: settings[language],
  sun: sun[language],
  tip: tip[language],
  gpx: gpx[language],
  pro: pro[language],
  share: share[language],
  tracks: tracks[language],
  waypoints: waypoints[language],
  weather: weather[language],
});

export type Texts = ReturnType<typeof texts>;

export const resources = {
  en: { translation: texts("en") },
  fr: { translation: texts("fr") },
};
