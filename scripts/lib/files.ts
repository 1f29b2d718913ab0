import fs from "node:fs";
import path from "node:path";
import { decodeText } from "@/domain/decode-text";
import { refuse } from "./refusal";

/** npm moves to the project's root; paths are typed from where it was called. */
export const typedPath = (file: string): string =>
  path.resolve(process.env.INIT_CWD ?? "", file);

export const readText = (file: string): string => {
  if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile())
    refuse("no such file");
  const bytes = fs.readFileSync(file);
  try {
    return decodeText(bytes);
  } catch {
    return refuse(
      'not UTF-8 text. Save it as UTF-8 ("CSV UTF-8" in a spreadsheet)',
    );
  }
};

export const readJson = (file: string): unknown => {
  const text = readText(file);
  try {
    return JSON.parse(text);
  } catch (error) {
    return refuse(`not valid JSON, or cut off (${(error as Error).message})`);
  }
};
