import * as fc from "fast-check";
import { withFavouriteToggled, withView } from "./area-lists";

const EMPTY = { favourites: [], recent: [] };
const areas = fc.array(fc.nat(30).map(String), { maxLength: 80, size: "max" });

test("Recent is the last 20 different areas, newest first", () => {
  fc.assert(
    fc.property(areas, (viewed) => {
      const { recent } = viewed.reduce(
        (lists, area) => withView(lists, area, ""),
        EMPTY,
      );
      expect(recent.map(({ areaId }) => areaId)).toEqual(
        [...new Set([...viewed].reverse())].slice(0, 20),
      );
    }),
  );
});

test("a favourite is an area starred an odd number of times", () => {
  fc.assert(
    fc.property(areas, (starred) => {
      const { favourites } = starred.reduce(
        (lists, area) => withFavouriteToggled(lists, area, ""),
        EMPTY,
      );
      const odd = [...new Set(starred)].filter(
        (area) => starred.filter((other) => other === area).length % 2,
      );
      expect(favourites.map(({ areaId }) => areaId).sort()).toEqual(odd.sort());
    }),
  );
});
