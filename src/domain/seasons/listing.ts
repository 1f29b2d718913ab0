import {
  CATEGORIES,
  type Category,
  type Season,
  type SeasonBook,
  type Species,
} from "@/shared/interfaces/season";
import { type SeasonStatus, statusOn } from "./status";

export type SeasonEntry =
  | { status: SeasonStatus; species: Species; season: Season }
  | { status: "undated"; species: Species; season: null };

const ORDER: SeasonEntry["status"][] = [
  "open",
  "upcoming",
  "undated",
  "closed",
];

/** The seasons of one GHA, or of them all, in their three groups with the open ones first. */
export const listSeasons = (
  book: SeasonBook,
  today: string,
  area?: string,
): { category: Category; entries: SeasonEntry[] }[] => {
  const applies = (areas: string[]): boolean =>
    area === undefined ? areas.length > 0 : areas.includes(area);
  const entries = book.species.flatMap((species): SeasonEntry[] => [
    ...book.seasons
      .filter(
        (season) => season.species === species.id && applies(season.areas),
      )
      .map((season) => ({ status: statusOn(season, today), species, season })),
    ...(applies(species.undatedAreas)
      ? [{ status: "undated" as const, species, season: null }]
      : []),
  ]);
  return CATEGORIES.map((category) => ({
    category,
    entries: ORDER.flatMap((status) =>
      entries.filter(
        (entry) =>
          entry.status === status && entry.species.category === category,
      ),
    ),
  }));
};
