import type {
  Licence,
  Phrase,
  Season,
  SeasonBook,
} from "@/shared/interfaces/season";
import { statusOn } from "./status";

/** Licences that any adult of that residency can buy. */
const OVER_THE_COUNTER: Licence[] = ["all", "resident", "canadian", "foreign"];

/** The GHAs for one species on one day. */
export interface Openings {
  open: string[];
  /** Open only by draw, to some hunters, in part of the GHA, or by an unconfirmed row. */
  conditional: string[];
  undated: string[];
}

const limitsOn = ({ condition }: Phrase, today: string): boolean => {
  if (!condition) return false;
  const day = today.slice(5);
  const { from, to } = condition;
  return from <= to ? day >= from && day <= to : day >= from || day <= to;
};

export const openingsFor = (
  book: SeasonBook,
  species: string,
  today: string,
): Openings => {
  const limiting = book.phrases
    .filter((phrase) => limitsOn(phrase, today))
    .map(({ id }) => id);
  const isPlain = ({ licence, unconfirmed, notes }: Season): boolean =>
    OVER_THE_COUNTER.includes(licence) &&
    !unconfirmed &&
    !notes.some((note) => limiting.includes(note));
  const areasOf = (seasons: Season[]): string[] => [
    ...new Set(seasons.flatMap(({ areas }) => areas)),
  ];

  const current = book.seasons.filter(
    (season) =>
      season.species === species && statusOn(season, today) === "open",
  );
  const open = areasOf(current.filter(isPlain));
  return {
    open,
    conditional: areasOf(current).filter((area) => !open.includes(area)),
    undated: book.species.find(({ id }) => id === species)?.undatedAreas ?? [],
  };
};
