import * as fc from "fast-check";
import { resources } from "@/assets/translations";
import { voiceFor } from "@/shared/instances/i18n.instance";
import { real } from "../../../testing/shapes";
import { formatDate } from "./dates";
import {
  formatAge,
  formatDistance,
  formatMargin,
  formatTemperature,
} from "./measures";

const [en, fr, imperial] = [
  voiceFor("en", "metric"),
  voiceFor("fr", "metric"),
  voiceFor("en", "imperial"),
];

test.each([
  [formatDistance(en, 223, 270), "200 m"],
  [formatDistance(en, 223, 15), "225 m"],
  [formatDistance(en, 12, 270), "< 50 m"],
  [formatDistance(en, 990, 270), "1.0 km"],
  [formatDistance(fr, 3148, 270), "3,1 km"],
  [formatDistance(en, 3148, 1265), "3 km"],
  [formatDistance(en, 17_048, 270), "17 km"],
  [formatDistance(imperial, 223, 270), "250 yd"],
  [formatDistance(imperial, 3148, 270), "2.0 mi"],
  [formatMargin(en, 4.2), "5 m"],
  [formatMargin(fr, 1010), "1,1 km"],
  [formatTemperature(en, -0.2), "0 °C"],
  [formatTemperature(imperial, -40), "-40 °F"],
  [formatAge(3725), "1 h 2 min"],
  [formatDate(fr, "2026-11-01"), "1er nov. 2026"],
])("%s", (text, wanted) => {
  expect(text.replaceAll("\u00a0", " ")).toBe(wanted);
});

test("a margin is never understated", () => {
  fc.assert(
    fc.property(real(0.1, 9000), (metres) => {
      const text = formatMargin(en, metres);
      expect(
        parseFloat(text) * (text.endsWith("km") ? 1000 : 1),
      ).toBeGreaterThanOrEqual(metres - 1e-6);
    }),
  );
});

test("both languages have the same texts, with the same placeholders", () => {
  const outline = (texts) =>
    Object.entries(texts).map(([key, text]) => [
      key,
      typeof text === "object"
        ? outline(text)
        : key === "time" || text.match(/{{\w+}}/g)?.sort(),
    ]);
  expect(outline(resources.fr.translation)).toEqual(
    outline(resources.en.translation),
  );
});
