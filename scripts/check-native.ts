// Builds what can be built of the phone apps without their SDKs, and checks the result.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const expo = (command: string, cwd: string): void =>
  void execSync(`npx expo ${command}`, {
    cwd,
    stdio: ["ignore", "ignore", "inherit"],
  });

// A scratch copy, as prebuild rewrites package.json and any native project beside it.
const project = fs.mkdtempSync(path.join(os.tmpdir(), "hmw-native-"));

const expectIn = (
  file: string,
  patterns: RegExp[],
  unwanted?: RegExp,
): void => {
  const text = fs.readFileSync(path.join(project, file), "utf8");
  for (const pattern of patterns)
    assert.match(text, pattern, `${file} lacks ${pattern}`);
  if (unwanted) assert.doesNotMatch(text, unwanted, `${file} has ${unwanted}`);
};

const permission = (name: string): RegExp =>
  new RegExp(`"android.permission.${name}"\\s*/>`);

try {
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode =
    process.platform === "linux" && process.arch !== "x64"
      ? "--no-bytecode"
      : "";
  expo(`export -p android -p ios --output-dir dist-native ${bytecode}`, ".");

  for (const entry of ["package.json", "app.config.js", "plugins", "src"]) {
    fs.cpSync(entry, path.join(project, entry), { recursive: true });
  }
  fs.symlinkSync(
    path.resolve("node_modules"),
    path.join(project, "node_modules"),
    "junction",
  );
  expo("prebuild --no-install", project);

  expectIn(
    "android/app/src/main/AndroidManifest.xml",
    [
      "ACCESS_FINE_LOCATION",
      "ACCESS_BACKGROUND_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "RECEIVE_BOOT_COMPLETED",
    ].map(permission),
    permission("RECORD_AUDIO"),
  );
  expectIn("android/gradle.properties", [/^AsyncStorage_db_size_in_MB=512$/m]);
  expectIn(
    "ios/HuntingMapWaypoint/Info.plist",
    [
      /UIBackgroundModes<\/key>\s*<array>[^/]*(\/string>[^/]*)*<string>location/,
      /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
      /NSLocationWhenInUseUsageDescription<\/key>\s*<string>Your location/,
      /NSLocationAlwaysAndWhenInUseUsageDescription<\/key>\s*<string>Your location/,
      /NSCameraUsageDescription/,
    ],
    /NSMicrophoneUsageDescription|NSMotionUsageDescription/,
  );
  expectIn("ios/HuntingMapWaypoint/Supporting/fr.lproj/InfoPlist.strings", [
    /Votre position/,
  ]);
  console.log(
    "The Android and iOS bundles export, and prebuild gives the permissions and flags.",
  );
} finally {
  fs.rmSync(project, { recursive: true });
}
