import type { Language } from "@/shared/interfaces/language";
import { banner } from "./banner";
import { common } from "./common";
import { coordinates } from "./coordinates";
import { map } from "./map";

const texts = (language: Language) => ({
  common: common[language],
  banner: banner[language],
  coordinates: coordinates[language],
  map: map[language],
});

export type Texts = ReturnType<typeof texts>;

export const resources = {
  en: { translation: texts("en") },
  fr: { translation: texts("fr") },
};
