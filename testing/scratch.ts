import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const root = fs.mkdtempSync(path.join(os.tmpdir(), "hmw-"));
afterAll(() => fs.rmSync(root, { recursive: true }));

export const scratchFolder = () => fs.mkdtempSync(path.join(root, "case-"));

export const scratchFile = (name, content) => {
  const file = path.join(scratchFolder(), name);
  fs.writeFileSync(file, content);
  return file;
};
