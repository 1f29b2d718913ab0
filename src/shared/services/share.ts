import { Linking, Share } from "react-native";

export const composeTweet = (text: string): Promise<unknown> =>
  Linking.openURL(
    `https://twitter.com/intent/tweet?text=${encodeURIComponent(text)}`,
  );

/** expo-sharing takes only files. */
export const openShareSheet = (message: string): Promise<unknown> =>
  Share.share({ message });
