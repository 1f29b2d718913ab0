import * as Linking from "expo-linking";

/** False where the device cannot call. `canOpenURL` cannot be trusted to say so beforehand. */
export const dial = (number: string): Promise<boolean> =>
  Linking.openURL(`tel:${number.replace(/[^\d+,]/g, "")}`).catch(() => false);
