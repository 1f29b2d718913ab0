import { createLocator } from "@/domain/locating/locator";
import { scratchFile } from "../../testing/scratch";
import { box, metres } from "../../testing/shapes";
import { describeChanges } from "./changes";
import { checkTolerance } from "./overlap";
import { readLayer } from "./read-layer";

const WEST = box(-5000, 0, 0, 5000);
const EAST = box(0, 0, 5000, 5000);

const feature = (GHA, ring) => ({
  type: "Feature",
  properties: { GHA },
  geometry: { type: "Polygon", coordinates: [ring] },
});
const download = (features, more = {}) =>
  JSON.stringify({ type: "FeatureCollection", features, ...more });
const read = (content) => readLayer(scratchFile("gha.geojson", content), "gha");

const CLEAN = [feature("9", WEST), feature("13A", EAST)];

test.each([
  [
    "padded and lower-case numbers",
    download([feature(" 013a ", EAST), feature(9, WEST)]),
  ],
  [
    "a blank GHA",
    download([
      ...CLEAN,
      feature(" ", box(0, 6000, 900, 7000)),
      feature(null, WEST),
    ]),
  ],
  [
    "the other winding",
    download([feature("9", [...WEST].reverse()), CLEAN[1]]),
  ],
  [
    "heights",
    download([
      feature(
        "9",
        WEST.map((point) => [...point, 230]),
      ),
      CLEAN[1],
    ]),
  ],
  [
    "a MultiPolygon",
    download([
      {
        ...CLEAN[0],
        geometry: { type: "MultiPolygon", coordinates: [[WEST]] },
      },
      CLEAN[1],
    ]),
  ],
  ["a byte-order mark", `\ufeff${download(CLEAN)}`],
])("a download with %s gives the same layer", (_, content) => {
  expect(read(content)).toEqual(read(download(CLEAN)));
});

test("features of one GHA are joined, with no border between them", () => {
  const layer = read(
    download([
      feature("9", WEST),
      feature("9", EAST),
      feature("9", box(0, 9000, 900, 9900)),
    ]),
  );
  expect(layer.features).toHaveLength(1);
  const locator = createLocator(layer);
  expect(locator.nearestOutline(metres(10, 2500)).distanceM).toBeCloseTo(
    2500,
    -1,
  );
  expect(locator.containing(metres(500, 9500))).toEqual(["9"]);
});

test.each([
  [download(CLEAN, { exceededTransferLimit: true }), /exceededTransferLimit/],
  [
    download(CLEAN, { properties: { exceededTransferLimit: true } }),
    /exceededTransferLimit/,
  ],
  [download(CLEAN).slice(0, -20), /cut off/],
  [
    download([
      feature(
        "9",
        WEST.map(([x, y]) => [y, x]),
      ),
    ]),
    /feature 1 \(9\): coordinates are swapped/,
  ],
  [
    download([
      feature(
        "9",
        WEST.map(([x, y]) => [x * 111_319, y * 130_000]),
      ),
    ]),
    /projected/,
  ],
  [download([feature("9", WEST.slice(0, -1))]), /open ring/],
  [download([feature("nine", WEST)]), /"nine" is not a GHA number/],
  [download([{ ...CLEAN[0], geometry: null }]), /geometry is missing/],
  [download([]), /no feature has a GHA/],
  ['{"error":{"code":400}}', /not a GeoJSON FeatureCollection/],
])("bad download %# is refused, with its cause", (content, cause) => {
  expect(() => read(content)).toThrow(cause);
});

test("a tolerance must cover half the deepest overlap", () => {
  const layer = read(
    download([feature("9", box(-5000, 0, 400, 5000)), CLEAN[1]]),
  );
  expect(checkTolerance(layer, 201)).toBeCloseTo(400, -1);
  expect(() => checkTolerance(layer, 195)).toThrow(
    /under half the deepest overlap.*GHAs (9 and 13A|13A and 9)/,
  );
  expect(() =>
    checkTolerance(
      read(download([feature("1", WEST), feature("2", WEST)])),
      265,
    ),
  ).toThrow(/overlap/);
});

test("changes are listed by name", () => {
  const next = read(
    download([feature("9", box(-6000, 0, 0, 5000)), feature("14", EAST)]),
  );
  expect(describeChanges(read(download(CLEAN)), next)).toEqual([
    "added 1: 14",
    "removed 1: 13A",
    "changed 1: 9",
    "vertices 10 → 10",
  ]);
  expect(
    describeChanges({ gha: { toleranceM: 265 } }, { gha: { toleranceM: 20 } }),
  ).toEqual(["changed 1: gha.toleranceM 265 → 20"]);
});
