import * as fc from "fast-check";
import { addDays } from "@/domain/calendar";
import { seasonBook } from "@/shared/instances/tables.instance";
import { listSeasons } from "./listing";
import { openingsFor } from "./openings";

const book = seasonBook();

test("draws and conditions are marked apart, a dated one only on its days", () => {
  expect(openingsFor(book, "white-tailed-deer", "2026-11-20").open).toContain(
    "31",
  );
  expect(openingsFor(book, "elk", "2026-12-15")).toMatchObject({
    open: [],
    conditional: expect.arrayContaining(["13"]),
  });
  expect(
    openingsFor(book, "white-tailed-deer", "2026-10-15").conditional,
  ).toContain("5");
  expect(openingsFor(book, "white-tailed-deer", "2026-10-25").open).toContain(
    "5",
  );
  expect(openingsFor(book, "caribou", "2026-10-25")).toEqual({
    open: [],
    conditional: [],
    undated: ["1", "2", "3"],
  });
});

test("the filter highlights exactly the GHAs whose Area Detail has an open row", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...book.species),
      fc.nat(300),
      ({ id }, days) => {
        const today = addDays("2026-08-15", days);
        const listed = listSeasons(book, today)
          .flatMap(({ entries }) => entries)
          .flatMap(({ status, species, season }) =>
            status === "open" && species.id === id ? season.areas : [],
          );
        const { open, conditional } = openingsFor(book, id, today);
        expect([...open, ...conditional].sort()).toEqual(
          [...new Set(listed)].sort(),
        );
      },
    ),
  );
});
