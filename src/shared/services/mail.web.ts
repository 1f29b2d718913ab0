import { Linking } from "react-native";
import type { Message } from "@/shared/wording/message";

// expo-mail-composer's link has "+" for each space. A browser cannot tell whether mail is set up.
export const composeMail = async ({
  subject,
  body,
}: Message): Promise<boolean> => {
  const lines = body.replace(/\n/g, "\r\n");
  await Linking.openURL(
    `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines)}`,
  );
  return true;
};
