import { BlurView } from "expo-blur";
import { Pressable, StyleSheet, View } from "react-native";
import { type Colour, Icon, type IconName } from "./icon";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  colour?: Colour;
  filled?: boolean;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  colour,
  filled,
  disabled,
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    className="h-12 w-12 items-center justify-center overflow-hidden rounded-full active:opacity-70"
  >
    <BlurView tint="dark" intensity={20} style={StyleSheet.absoluteFill} />
    <View className="absolute inset-0 bg-pebble" />
    <Icon
      name={icon}
      colour={disabled ? "ink-faint" : colour}
      filled={filled}
    />
  </Pressable>
);
