import { View } from "react-native";
import { Text } from "./text";

interface FactProps {
  label: string;
  /** With none, nothing is drawn. */
  value?: string;
  note?: string;
  large?: boolean;
}

export const Fact = ({ label, value, note, large }: FactProps) =>
  value ? (
    <View role="group" aria-label={label} className="shrink">
      <Text kind="quiet">{label}</Text>
      <Text selectable className={large ? "font-strong text-xl" : ""}>
        {value}
      </Text>
      {note ? <Text kind="quiet">{note}</Text> : null}
    </View>
  ) : null;
