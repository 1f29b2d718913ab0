import { toStroke } from "./drawing";

const stroke = (path) =>
  toStroke(path, [400, 800], [-100, 49, -96, 60], "#fff");

test("a stroke keeps its corners as Mercator coordinates, and a tap is no stroke", () => {
  expect(
    stroke([
      [0, 0],
      [100, 0],
      [400, 0],
      [400, 800],
      [200, 400],
    ]).points,
  ).toEqual([
    [-100, 60],
    [-96, 60],
    [-96, 49],
    [-98, expect.closeTo(54.87, 2)],
  ]);
  expect(
    stroke([
      [5, 5],
      [5, 5],
    ]),
  ).toBeNull();
});
