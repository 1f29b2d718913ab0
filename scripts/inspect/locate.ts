import { parseArgs } from "node:util";
import {
  isPlaced,
  readBanner,
  type Reading,
  startSensing,
  withFix,
} from "@/domain/locating/banner";
import { type DeviceFix, readFix } from "@/domain/locating/fix";
import { voiceFor } from "@/shared/instances/i18n.instance";
import { layerOf } from "@/shared/instances/layers.instance";
import { LANGUAGES } from "@/shared/interfaces/language";
import { headline } from "@/shared/wording/banner";
import { typedPath } from "../lib/files";
import { at, refuse } from "../lib/refusal";
import {
  mapRows,
  readAmount,
  readNumber,
  readTable,
  type Row,
} from "../lib/table";

const DEFAULT_ACCURACY_M = 5;

const readReport = (cells: Row["cells"], isWalk: boolean): DeviceFix => {
  const amount = (column: string): number =>
    readAmount(cells, column, cells.lat.includes(",") ? "," : ".");
  return {
    timestamp: isWalk ? amount("t") * 1000 : 0,
    coords: {
      latitude: readNumber(cells, "lat"),
      longitude: readNumber(cells, "lon"),
      accuracy: "accuracy" in cells ? amount("accuracy") : DEFAULT_ACCURACY_M,
    },
  };
};

export const locate = (args: string[]): object[] => {
  const { positionals, values } = parseArgs({
    args,
    options: { lang: { type: "string", default: "en" } },
    allowPositionals: true,
    strict: false,
  });
  const language =
    LANGUAGES.find((code) => code === values.lang) ??
    refuse("--lang takes en or fr");
  if (positionals.length !== 1 || Object.keys(values).length > 1)
    refuse("Usage: inspect locate FILE.csv [--lang fr]");
  const [file] = positionals;
  const voice = voiceFor(language, "metric");

  const rows = at(file, () => readTable(typedPath(file), ["lat", "lon"]));
  const isWalk = rows.some(({ cells }) => cells.t);
  const reports = at(file, () =>
    mapRows(rows, (cells) => readReport(cells, isWalk)),
  );

  let now = -Infinity;
  let sensing = startSensing(0);
  let reading: Reading | undefined;
  return reports.map((report, index) => {
    if (!isWalk) [sensing, reading] = [startSensing(0), undefined];
    if (report.timestamp > now) now = report.timestamp;
    if (!readFix(report, now))
      console.error(
        `${file}: row ${rows[index].number}: not a valid fix, discarded`,
      );
    sensing = withFix(sensing, report, now);
    reading = readBanner(layerOf("gha"), sensing, now, reading);
    const verdict = isPlaced(reading) ? reading.verdict : null;
    return {
      state: reading.state,
      banner: headline(voice, reading),
      areas: verdict?.areas ?? [],
      borderM: verdict?.nearest.distanceM ?? null,
    };
  });
};
