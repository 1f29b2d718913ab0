import * as Clipboard from "expo-clipboard";

/** False if the device refused. */
export const copyText = (text: string): Promise<boolean> =>
  Clipboard.setStringAsync(text).catch(() => false);
