// Serves the browser build, and Metro for development builds, with no network.
import { spawnSync } from "node:child_process";

const port = process.env.PORT || "8081";
const { status } = spawnSync(
  process.execPath,
  ["node_modules/expo/bin/cli", "start", "--web", "--port", port],
  {
    stdio: "inherit",
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      BROWSER: "none",
      ...process.env,
    },
  },
);
process.exit(status ?? 0);
