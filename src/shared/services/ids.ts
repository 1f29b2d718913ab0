import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

/** Not expo-crypto's randomUUID, which browsers lack on a plain-HTTP address. */
export const newId = (): string => v4({ random: getRandomBytes(16) });
