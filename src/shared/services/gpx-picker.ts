import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { GpxFile } from "@/domain/gpx/read-gpx";

/** Null if the user backed out. Nothing is read until `bytes` is called. */
export const pickGpxFile = async (): Promise<
  (GpxFile & { name: string }) | null
> => {
  // A filter by type would grey out GPX files on many phones.
  const { assets } = await getDocumentAsync({
    type: "*/*",
    copyToCacheDirectory: true,
    base64: false,
  });
  if (!assets) return null;
  const [{ name, uri, file: inBrowser }] = assets;
  const file = inBrowser ?? new File(uri);
  return {
    name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
};
