import { View } from "react-native";
import { Text } from "./text";

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export const Progress = ({ label, share }: ProgressProps) => {
  const percent = Math.floor(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text kind="quiet">{`${label} ${percent}\u00a0%`}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-rule">
        <View className="h-2 bg-dusk" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
};
