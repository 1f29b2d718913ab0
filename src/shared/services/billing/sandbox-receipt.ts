import { File, Paths } from "expo-file-system";

// Apart from the app's records, as a real store's would be.
const file = (): File => new File(Paths.document, "sandbox-receipt.txt");

export const readReceipt = async (): Promise<string> =>
  file().exists ? file().text() : "";

export const writeReceipt = async (receipt: string): Promise<void> =>
  file().write(receipt);
