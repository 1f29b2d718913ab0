import * as fc from "fast-check";
import { isWithin } from "@/domain/geo/point";
import { frame } from "@/domain/geo/view";
import { areasOf, layerOf } from "@/shared/instances/layers.instance";
import { pointNear, real } from "../../../testing/shapes";
import { placeLabels } from "./labels";

test("each number is in view, and in its own GHA", () => {
  const { locator } = layerOf("gha");
  fc.assert(
    fc.property(
      pointNear(areasOf("gha"), 500),
      real(3000, 300_000),
      (centre, roomM) => {
        const { bounds } = frame([centre], roomM);
        const labels = placeLabels(areasOf("gha"), locator, bounds);
        expect(labels.length).toBeGreaterThan(0);
        for (const { text, point } of labels) {
          expect(isWithin(point, bounds)).toBe(true);
          expect(locator.containing(point)).toEqual([text]);
        }
      },
    ),
    { numRuns: 40 },
  );
});
