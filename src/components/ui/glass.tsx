import { BlurView } from "expo-blur";
import { StyleSheet, View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

/** A blurred, near-black card that floats over the map. */
export const Glass = ({ className, children, ...props }: ViewProps) => (
  <View
    className={twMerge(
      "overflow-hidden rounded-card border border-rule",
      className,
    )}
    {...props}
  >
    <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />
    <View className="absolute inset-0 bg-glass" />
    {children}
  </View>
);
