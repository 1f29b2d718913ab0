export const LARGEST_GPX_BYTES = 20 * 1024 * 1024;

export type GpxFault =
  | "tooLarge"
  | "empty"
  | "encoding"
  | "notGpx"
  | "doctype"
  | "cutOff"
  | "malformed";

export class GpxError extends Error {
  constructor(
    readonly fault: GpxFault,
    readonly line?: number,
  ) {
    super(fault);
  }
}
