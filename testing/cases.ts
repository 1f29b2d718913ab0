import fs from "node:fs";
import path from "node:path";
import Papa from "papaparse";

export const casePath = (name) => path.join("testing/cases", name);

export const readCases = (name) =>
  Papa.parse(fs.readFileSync(casePath(name), "utf8"), {
    header: true,
    skipEmptyLines: true,
  }).data;
