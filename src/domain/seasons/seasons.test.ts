import * as fc from "fast-check";
import { addDays, isDate, wallClock } from "@/domain/calendar";
import { areasOf, regulation } from "@/shared/instances/layers.instance";
import { seasonBook } from "@/shared/instances/tables.instance";
import { readCases } from "../../../testing/cases";
import { listSeasons } from "./listing";
import { isOutOfDate, statusOn } from "./status";

const book = seasonBook();
const entriesOf = (area, date) =>
  listSeasons(book, date, area).flatMap(({ entries }) => entries);

test.each(readCases("seasons.csv"))(
  "GHA $gha, $species, $licence, $weapon on $date: $any_row_open",
  (wanted) => {
    const open = entriesOf(wanted.gha, wanted.date).some(
      ({ status, season }) =>
        status === "open" &&
        season.species === wanted.species &&
        season.weapon === wanted.weapon &&
        [wanted.licence, "all"].includes(season.licence),
    );
    expect(open).toBe(wanted.any_row_open === "yes");
  },
);

test("both end dates are open, and the days beside them are not", () => {
  for (const season of book.seasons) {
    const days = [
      addDays(season.opens, -1),
      season.opens,
      season.closes,
      addDays(season.closes, 1),
    ];
    expect(days.map((day) => statusOn(season, day))).toEqual([
      "upcoming",
      "open",
      "open",
      "closed",
    ]);
  }
});

test("any GHA on any day lists each of its rows once, open ones first, and never closes an undated species", () => {
  const area = fc.constantFrom(
    ...areasOf("gha").features.map(({ properties }) => properties.id),
  );
  fc.assert(
    fc.property(area, fc.nat(500), (id, days) => {
      const groups = listSeasons(book, addDays("2026-04-01", days), id);
      expect(groups.map(({ category }) => category)).toEqual([
        "bigGame",
        "predator",
        "gameBird",
      ]);
      const rows = groups.flatMap(({ entries }) =>
        entries.flatMap(({ season }) => season ?? []),
      );
      expect(rows.map((row) => row.id).sort()).toEqual(
        book.seasons
          .filter(({ areas }) => areas.includes(id))
          .map((row) => row.id)
          .sort(),
      );
      for (const { entries } of groups)
        expect(
          entries.map(({ status }) => Number(status === "open")).join(""),
        ).toMatch(/^1*0*$/);
      expect(groups[1].entries.map(({ status }) => status)).toEqual(
        id === "38" ? [] : ["undated", "undated"],
      );
    }),
  );
});

test("the data is out of date after the licence year or the last close, whichever is first", () => {
  expect(isOutOfDate(regulation, book.seasons, "2027-03-31")).toBe(false);
  expect(isOutOfDate(regulation, book.seasons, "2027-04-01")).toBe(true);
  expect(
    isOutOfDate(regulation, [{ closes: "2027-02-28" }], "2027-02-28"),
  ).toBe(false);
  expect(
    isOutOfDate(regulation, [{ closes: "2027-02-28" }], "2027-03-01"),
  ).toBe(true);
});

test("Manitoba's day turns at 05:00 UTC in winter too", () => {
  const dateAt = (instant) =>
    wallClock(Date.parse(instant), regulation.utcOffsetMinutes).date;
  expect([
    dateAt("2026-11-30T04:59:59Z"),
    dateAt("2026-11-30T05:00:00Z"),
  ]).toEqual(["2026-11-29", "2026-11-30"]);
  expect(
    ["2027-02-29", "2027-13-01", "2027-1-1", "2028-02-29"].map(isDate),
  ).toEqual([false, false, false, true]);
});
