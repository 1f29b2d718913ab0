import { BlurView } from "expo-blur";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

/** A blurred, near-black card over the map. Short of room, it shrinks and scrolls. */
export const Glass = ({ className, children, ...props }: ViewProps) => (
  <View
    className={twMerge(
      "shrink overflow-hidden rounded-card border border-rule",
      className,
    )}
    {...props}
  >
    <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />
    <View className="absolute inset-0 bg-glass" />
    <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
  </View>
);
