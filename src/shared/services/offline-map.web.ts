import type { PackStatus } from "./offline-map";

// The browser build has no base tiles, and so nothing to download.
export const readPackStatus = async (): Promise<PackStatus> => ({
  state: "unavailable",
});

export const downloadPack = async (
  report: (status: PackStatus) => void,
): Promise<void> => report(await readPackStatus());
