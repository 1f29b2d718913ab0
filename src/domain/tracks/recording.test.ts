import { randomLcg, randomNormal } from "d3-random";
import * as fc from "fast-check";
import { metres } from "../../../testing/shapes";
import { BREAK, toLines, toStretches } from "./lines";
import { distanceSoFar, newTrack, withFixes, withState } from "./recording";

const START = newTrack("t", 0);
const fix = (second, east, north = 0, accuracyM = 5) => ({
  at: second * 1000,
  point: metres(east, north),
  accuracyM,
  speedMps: null,
  altitudeM: null,
});

/** Fixes once a second with 3 m of error on each axis. `memory` 0 is pure jitter. */
const drifting = (seed, seconds, speedMps, memory, accuracyM = 3) => {
  const normal = randomNormal.source(randomLcg(seed))(0, 3);
  let error = [normal(), normal()];
  return Array.from({ length: seconds + 1 }, (_, t) => {
    error = error.map(
      (value) => memory * value + Math.sqrt(1 - memory ** 2) * normal(),
    );
    return fix(t + 1, speedMps * t + error[0], error[1], accuracyM);
  });
};

const errors = [fc.noBias(fc.nat()), fc.constantFrom(0, 0.9, 0.99)];

test("a drifting kilometre measures within 2%, and one of pure jitter within 4%", () => {
  fc.assert(
    fc.property(...errors, (seed, memory) => {
      // 4.5 m is the accuracy that a device reports for that error.
      const track = withFixes(START, drifting(seed, 800, 1.25, memory, 4.5));
      expect(Math.abs(distanceSoFar(track) - 1000)).toBeLessThan(
        memory > 0 ? 20 : 40,
      );
    }),
    { numRuns: 40 },
  );
});

test("corners are not cut: a square, a circle and a there-and-back are each a kilometre", () => {
  const routes = [
    (d) => [
      Math.min(d, 250, Math.max(0, 750 - d)),
      Math.max(0, Math.min(d - 250, 250, 1000 - d)),
    ],
    (d) => [159.15 * Math.cos(d / 159.15), 159.15 * Math.sin(d / 159.15)],
    (d) => [Math.min(d, 1000 - d), 0],
  ];
  for (const route of routes) {
    const fixes = Array.from({ length: 801 }, (_, t) =>
      fix(t + 1, ...route(1.25 * t)),
    );
    expect(
      Math.abs(distanceSoFar(withFixes(START, fixes)) - 1000),
    ).toBeLessThan(20);
  }
});

test("an hour of standing still adds under 100 m", () => {
  fc.assert(
    fc.property(...errors, (seed, memory) => {
      expect(
        distanceSoFar(withFixes(START, drifting(seed, 3600, 0, memory))),
      ).toBeLessThan(100);
    }),
    { numRuns: 30 },
  );
});

test("a point is kept every 5 s or 10 m, unless its accuracy is worse than 50 m", () => {
  const { tail } = withFixes(START, [
    fix(1, 0),
    fix(2, 4),
    fix(3, 11),
    fix(7, 12),
    fix(8, 12),
    fix(20, 90, 0, 51),
    fix(21, 90, 0, 50),
  ]);
  expect(tail.map((point) => point[3] / 1000)).toEqual([1, 3, 8, 21]);
});

test("pauses and gaps are not bridged, and late fixes from a pause are dropped", () => {
  const paused = withState(
    withFixes(START, [fix(1, 0), fix(20, 100)]),
    "paused",
    21_000,
  );
  expect(withFixes(paused, [fix(22, 500)])).toBe(paused);
  const track = withFixes(withState(paused, "recording", 30_000), [
    fix(25, 700),
    fix(31, 1000),
    fix(50, 1100),
    fix(200, 5000),
    fix(220, 5100),
  ]);
  expect(distanceSoFar(track)).toBeCloseTo(300, -1);
  expect(toLines(toStretches(track.tail)).map((line) => line.length)).toEqual([
    2, 2, 2,
  ]);
});

test("order and repeats within a batch change nothing", () => {
  const fixes = drifting(1, 60, 4, 0.9);
  fc.assert(
    fc.property(
      fc.shuffledSubarray([...fixes, ...fixes], {
        minLength: 2 * fixes.length,
      }),
      (batch) => {
        expect(withFixes(START, batch)).toEqual(withFixes(START, fixes));
      },
    ),
    { numRuns: 20 },
  );
});

test("a segment's batches join up on the map, but not across one that is lost", () => {
  const { tail } = withFixes(START, [
    fix(1, 0),
    fix(10, 50),
    fix(20, 50, 50),
    fix(30, 0, 50),
  ]);
  const [first, second] = [
    toStretches(tail.slice(0, 2)),
    toStretches(tail.slice(2)),
  ];
  expect(toLines([...first, ...second]).map((line) => line.length)).toEqual([
    4,
  ]);
  expect(
    toLines([...first, BREAK, ...second]).map((line) => line.length),
  ).toEqual([2, 2]);
});
