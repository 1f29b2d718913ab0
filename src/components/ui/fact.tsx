import { View } from "react-native";
import { Text } from "./text";

interface FactProps {
  label: string;
  /** With none, nothing is drawn. */
  value?: string;
  note?: string;
}

export const Fact = ({ label, value, note }: FactProps) =>
  value ? (
    <View role="group" aria-label={label} className="shrink">
      <Text kind="quiet">{label}</Text>
      <Text selectable>{value}</Text>
      {note ? <Text kind="quiet">{note}</Text> : null}
    </View>
  ) : null;
