import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Icon } from "./icons/icon";
import { Text } from "./text";

const TONES = {
  info: {
    icon: "info",
    colour: "ink-soft",
    box: "border-rule",
    text: "text-ink-soft",
  },
  warning: {
    icon: "warning",
    colour: "amber",
    box: "border-amber",
    text: "text-ink",
  },
  error: {
    icon: "warning",
    colour: "alarm",
    box: "border-alarm",
    text: "text-ink",
  },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  children: string;
}

export const Notice = ({ tone = "info", children }: NoticeProps) => {
  const { icon, colour, box, text } = TONES[tone];
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      className={twMerge(
        "flex-row gap-2 rounded-card border bg-night p-3",
        box,
      )}
    >
      <Icon name={icon} colour={colour} size={20} />
      <Text kind="quiet" className={text}>
        {children}
      </Text>
    </View>
  );
};
