import type { ManagementArea, Town } from "@/shared/interfaces/area";
import type { SeasonBook } from "@/shared/interfaces/season";

// Required on first use, which keeps launch short.
export const seasonBook = (): SeasonBook => ({
  species: require("@/assets/generated/species.json"),
  seasons: require("@/assets/generated/seasons.json"),
  phrases: require("@/assets/generated/phrases.json"),
});

export const managementAreas = (): ManagementArea[] =>
  require("@/assets/generated/wma-texts.json");

export const towns = (): Town[] => require("@/assets/generated/places.json");
