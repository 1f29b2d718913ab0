import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { typedPath } from "../lib/files";
import { refuse, runCommand } from "../lib/refusal";
import { buildAssets } from "./assets";
import { describeChanges } from "./changes";

void runCommand(() => {
  const { values } = parseArgs({
    options: {
      check: { type: "boolean" },
      from: { type: "string" },
      to: { type: "string" },
    },
  });
  const target = values.to ? typedPath(values.to) : "src/assets/generated";

  // Everything is read and checked before anything is written.
  const outdated = Object.entries(
    buildAssets(values.from ? typedPath(values.from) : "data"),
  )
    .map(([name, asset]) => {
      const file = path.join(target, `${name}.json`);
      const before = fs.existsSync(file) ? fs.readFileSync(file, "utf8") : null;
      return { name, file, asset, before, text: `${JSON.stringify(asset)}\n` };
    })
    .filter(({ before, text }) => before !== text);

  if (outdated.length === 0)
    return console.log("No change: the assets match the data.");
  if (values.check) {
    refuse(
      `Out of step with data/: ${outdated.map(({ file }) => file).join(", ")}. Run npm run data.`,
    );
  }
  fs.mkdirSync(target, { recursive: true });
  for (const { name, file, asset, before, text } of outdated) {
    fs.writeFileSync(`${file}.tmp`, text);
    fs.renameSync(`${file}.tmp`, file);
    const lines = before ? describeChanges(JSON.parse(before), asset) : ["new"];
    console.log([name, ...lines].join("\n  "));
  }
});
