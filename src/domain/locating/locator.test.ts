import * as fc from "fast-check";
import { areasOf } from "@/shared/instances/layers.instance";
import { slack, survey } from "../../../testing/oracle";
import {
  awkwardAreas,
  box,
  collection,
  pointNear,
  real,
} from "../../../testing/shapes";
import { createLocator } from "./locator";

const agreesWithOracle = (areas, locator, point, radiusM) => {
  const truth = survey(areas, point);
  const distanceTo = (id) => truth.find((area) => area.id === id).distanceM;
  const expectDistance = (found, wantedM) =>
    expect(Math.abs(found.distanceM - wantedM)).toBeLessThanOrEqual(
      slack(wantedM),
    );

  expect(locator.containing(point).sort()).toEqual(
    truth
      .filter(({ holds }) => holds)
      .map(({ id }) => id)
      .sort(),
  );
  expectDistance(
    locator.nearestOutline(point),
    Math.min(...truth.map(({ distanceM }) => distanceM)),
  );
  expectDistance(
    locator.nearestOutline(point, truth[1].id),
    truth[1].distanceM,
  );

  const within = locator.outlinesWithin(point, radiusM);
  const ids = within.map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  for (const found of within) expectDistance(found, distanceTo(found.id));
  const misjudged = truth.filter(
    ({ id, distanceM }) =>
      Math.abs(distanceM - radiusM) > 1 &&
      ids.includes(id) !== distanceM < radiusM,
  );
  expect(misjudged).toEqual([]);
};

test.each([
  ["gha", 80],
  ["wma", 30],
  ["reserves", 8],
])("agrees with the oracle on the real %s outlines", (kind, numRuns) => {
  const areas = areasOf(kind);
  const locator = createLocator(areas);
  const points = fc.oneof(
    pointNear(areas, 600),
    fc.tuple(real(-103, -88), real(49, 60)),
  );
  fc.assert(
    fc.property(points, real(1, 5000), (point, radiusM) =>
      agreesWithOracle(areas, locator, point, radiusM),
    ),
    { numRuns },
  );
});

test("agrees with the oracle on holes, slivers, overlaps and self-crossing rings", () => {
  const cases = awkwardAreas.chain((areas) =>
    fc.tuple(
      fc.constant(areas),
      fc.oneof(pointNear(areas, 400), pointNear(areas, 50_000)),
      real(1, 5000),
    ),
  );
  fc.assert(
    fc.property(cases, ([areas, point, radiusM]) =>
      agreesWithOracle(areas, createLocator(areas), point, radiusM),
    ),
    { numRuns: 400 },
  );
});

test("an edge along a parallel follows that parallel", () => {
  const locator = createLocator(
    collection({ 1: [[box(-101, 49, -96, 50, (x, y) => [x, y])]] }),
  );
  expect(locator.nearestOutline([-98.5, 49]).distanceM).toBeCloseTo(0);
  expect(locator.nearestOutline([-98.5, 49.001]).distanceM).toBeCloseTo(
    111.2,
    1,
  );
});

test.each([
  ["Paris", [2.35, 48.85]],
  ["Tokyo", [139.7, 35.7]],
  ["Sydney", [151.2, -33.9]],
  ["the North Pole", [0, 90]],
])("from %s, the distance to Manitoba is about right", (_, point) => {
  const wanted = Math.min(
    ...survey(areasOf("gha"), point).map(({ distanceM }) => distanceM),
  );
  expect(
    createLocator(areasOf("gha")).nearestOutline(point).distanceM / wanted,
  ).toBeCloseTo(1, 1);
});
