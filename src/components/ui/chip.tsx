import { View } from "react-native";
import theme from "@/theme.json";
import { type Colour, Icon, type IconName } from "./icons/icon";
import { Text } from "./text";

interface ChipProps {
  label: string;
  icon: IconName;
  colour: Colour;
}

export const Chip = ({ label, icon, colour }: ChipProps) => (
  <View
    className="max-w-full flex-row items-center gap-1.5 self-start rounded-card border px-2 py-0.5"
    style={{ borderColor: theme.colors[colour] }}
  >
    <Icon name={icon} colour={colour} size={14} />
    <Text kind="quiet" style={{ color: theme.colors[colour] }}>
      {label}
    </Text>
  </View>
);
