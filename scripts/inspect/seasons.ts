import { isDate } from "@/domain/calendar";
import { readAreaNumber } from "@/domain/locating/area-number";
import { listSeasons } from "@/domain/seasons/listing";
import { findGha } from "@/shared/instances/layers.instance";
import { seasonBook } from "@/shared/instances/tables.instance";
import { refuse } from "../lib/refusal";

export const seasons = (args: string[]): object[] => {
  if (args.length !== 2) refuse("Usage: inspect seasons GHA YYYY-MM-DD");
  const [typed, date] = args;
  const area =
    findGha(readAreaNumber(typed)) ?? refuse(`There is no GHA "${typed}"`);
  if (!isDate(date)) refuse(`"${date}" is not a date. Write it as YYYY-MM-DD`);
  return listSeasons(seasonBook(), date, area.properties.id)
    .flatMap(({ entries }) => entries)
    .flatMap(({ season, status }) => {
      if (!season) return [];
      const { species, licence, weapon, opens, closes } = season;
      return { species, licence, weapon, opens, closes, status };
    });
};
