import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { scratchFolder } from "../../testing/scratch";

test("the yearly update reports changes, and a refusal leaves the assets untouched", () => {
  const [from, to] = [scratchFolder(), scratchFolder()];
  fs.cpSync("data", from, { recursive: true });
  fs.cpSync("src/assets/generated", to, { recursive: true });
  const run = (...options) =>
    spawnSync(
      process.execPath,
      [
        "--import",
        "tsx",
        "scripts/data/main.ts",
        "--from",
        from,
        "--to",
        to,
        ...options,
      ],
      { encoding: "utf8" },
    );
  const edit = (name, before, after) =>
    fs.writeFileSync(
      path.join(from, name),
      fs.readFileSync(path.join("data", name), "utf8").replace(before, after),
    );
  const tolerance = () =>
    JSON.parse(fs.readFileSync(path.join(to, "regulation.json"))).layers.gha
      .toleranceM;
  const released = tolerance();

  edit("regulation.json", /"toleranceM": [\d.]+/, '"toleranceM": 999');
  edit("reserves.geojson", "{", '{"exceededTransferLimit":true,');
  expect(run()).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^reserves.geojson: the server cut/),
  });
  expect(tolerance()).toBe(released);

  edit("reserves.geojson", "", "");
  expect(run("--check")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Out of step"),
  });
  expect(run().stdout).toContain(`layers.gha.toleranceM ${released} → 999`);
  expect(tolerance()).toBe(999);
});
