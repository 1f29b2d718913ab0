import * as MailComposer from "expo-mail-composer";
import type { Message } from "@/shared/wording/message";

/** Opens a plain-text draft. False if the device has no mail account. */
export const composeMail = async ({
  subject,
  body,
}: Message): Promise<boolean> => {
  if (!(await MailComposer.isAvailableAsync())) return false;
  await MailComposer.composeAsync({ subject, body, isHtml: false });
  return true;
};
