import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";

export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibility(text);

/** A device without a motor rejects, which changes nothing for the user. */
export const vibrate = (): void =>
  void Haptics.notificationAsync(
    Haptics.NotificationFeedbackType.Warning,
  ).catch(() => {});
