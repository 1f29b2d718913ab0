import {
  CATEGORIES,
  LICENCES,
  type Phrase,
  type Season,
  type Species,
  WEAPONS,
} from "@/shared/interfaces/season";
import { refuse } from "../lib/refusal";
import { mapRows, readTable } from "../lib/table";
import {
  looseKey,
  oneOf,
  readAreas,
  readBilingual,
  readPhraseList,
  readRecords,
} from "./cells";
import { dateReader, readDayOfYear } from "./read-dates";

const SOURCES = ["reg", "guide", "reg+guide", "federal+gha-table", "gha-table"];

const readCondition = (text: string): Phrase["condition"] => {
  if (/^(no|false)$/i.test(text)) return null;
  if (/^(yes|true)$/i.test(text)) return { from: "01-01", to: "12-31" };
  const days = text.split(/\s+to\s+/i);
  if (days.length !== 2)
    refuse(
      `condition "${text}" is not yes, no, or days like "Oct 12 to Oct 18"`,
    );
  return { from: readDayOfYear(days[0]), to: readDayOfYear(days[1]) };
};

export const readPhrases = (file: string): Phrase[] =>
  readRecords(file, ["en", "fr", "condition"], ({ en, fr, condition }) => ({
    id: looseKey(en),
    text: readBilingual(en, fr),
    condition: readCondition(condition),
  }));

export const readSpecies = (file: string, areas: string[]): Species[] =>
  readRecords(
    file,
    ["key", "en", "fr", "category", "undated_areas"],
    (cells) => ({
      id: looseKey(cells.key),
      name: readBilingual(cells.en, cells.fr),
      category: oneOf(CATEGORIES, cells.category, "category"),
      undatedAreas: readAreas(cells.undated_areas, areas),
    }),
  );

const COLUMNS = [
  "category",
  "species",
  "licence",
  "weapon",
  "areas",
  "opens",
  "closes",
  "notes",
  "source",
];

export const readSeasons = (
  file: string,
  known: { areas: string[]; species: Species[]; phrases: Phrase[] },
): Season[] => {
  const rows = readTable(file, COLUMNS);
  if (rows.length === 0) refuse("it has no rows");
  const readDate = dateReader(
    rows.flatMap(({ cells }) => [cells.opens, cells.closes]),
  );
  const counts = new Map<string, number>();
  return mapRows(rows, (cells) => {
    const { id: species, category } =
      known.species.find(({ id }) => id === looseKey(cells.species)) ??
      refuse(`unknown species "${cells.species}"`);
    if (oneOf(CATEGORIES, cells.category, "category") !== category)
      refuse(`species.csv puts ${species} in ${category}`);
    const licence = oneOf(LICENCES, cells.licence, "licence");
    const weapon = oneOf(WEAPONS, cells.weapon, "weapon");
    const areas = readAreas(cells.areas, known.areas);
    if (areas.length === 0) refuse("it names no GHA");
    const [opens, closes] = [readDate(cells.opens), readDate(cells.closes)];
    if (closes < opens)
      refuse(`it closes (${closes}) before it opens (${opens})`);
    if (Date.parse(closes) - Date.parse(opens) > 366 * 86_400_000)
      refuse(`it lasts over a year (${opens} to ${closes})`);
    const name = `${species} ${licence} ${weapon} ${opens} in ${areas.join(" ")}`;
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return {
      id: count > 1 ? `${name} (${count})` : name,
      category,
      species,
      licence,
      weapon,
      areas,
      opens,
      closes,
      notes: readPhraseList(cells.notes, known.phrases).map(({ id }) => id),
      unconfirmed: oneOf(SOURCES, cells.source, "source") === "gha-table",
    };
  });
};
