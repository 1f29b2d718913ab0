import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { deviceOffsetMin, wallClock } from "@/domain/calendar";
import type { DateFieldProps } from "./date-field.types";
import { Row } from "./row";
import { Text } from "./text";

export const DateField = ({
  label,
  value,
  shown,
  onChange,
}: DateFieldProps) => {
  const { i18n } = useTranslation();
  const [inline, setInline] = useState(false);

  const picker = () => ({
    value: value ? new Date(`${value}T12:00:00`) : new Date(),
    onValueChange: (_: unknown, date: Date): void => {
      setInline(false);
      onChange(wallClock(date.getTime(), deviceOffsetMin(date.getTime())).date);
    },
  });

  // As a component, Android's dialog would jump back to `value` on every render.
  const open = (): void =>
    Platform.OS === "android"
      ? DateTimePickerAndroid.open(picker())
      : setInline(!inline);

  return (
    <View className="gap-1">
      <Text kind="quiet">{label}</Text>
      <Row title={shown} icon="calendar" onPress={open} />
      {inline && (
        <DateTimePicker
          {...picker()}
          display="inline"
          themeVariant="dark"
          locale={i18n.language}
        />
      )}
    </View>
  );
};
