import { execSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];
const USUAL_PLACES = [
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

/** The installed Chrome or Chromium. Undefined leaves Playwright to use its own. */
export const findChromium = (): string | undefined => {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const onPath = NAMES.flatMap((name) =>
    folders.map((folder) => path.join(folder, name)),
  );
  return (
    process.env.CHROMIUM ||
    [...onPath, ...USUAL_PLACES].find((file) => fs.existsSync(file))
  );
};

export const ensureChromium = (): void => {
  if (!findChromium())
    execSync("npx playwright install chromium", { stdio: "inherit" });
};
