import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { Axis } from "@/domain/coordinates/angle";
import {
  type CoordinateFields,
  pairInField,
  parseFields,
  toFields,
  westernTwin,
} from "@/domain/coordinates/coordinates";
import { isWithin, MANITOBA } from "@/domain/geo/point";

const AXES: Axis[] = ["lat", "lon"];

// The number pads lack a minus sign, or the letters of a hemisphere.
const KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "default";

interface CoordinateInputsProps {
  value: CoordinateFields;
  onChange: (value: CoordinateFields) => void;
  showErrors: boolean;
}

export const CoordinateInputs = ({
  value,
  onChange,
  showErrors,
}: CoordinateInputsProps) => {
  const { t } = useTranslation();
  const { point, errors } = parseFields(value);
  const repaired = point && westernTwin(point);

  // A pair that is being typed is split only on leaving the field.
  const enter = (axis: Axis, text: string, finished: boolean): void => {
    const pair = finished && pairInField(text);
    onChange(pair ? toFields(pair) : { ...value, [axis]: text });
  };

  return (
    <>
      {AXES.map((axis) => (
        <Field
          key={axis}
          label={t(`coordinates.${axis}`)}
          value={value[axis]}
          error={
            showErrors && errors[axis]
              ? t(`coordinates.errors.${errors[axis]}`)
              : undefined
          }
          keyboardType={KEYBOARD}
          autoCorrect={false}
          onChangeText={(text) =>
            enter(axis, text, Math.abs(text.length - value[axis].length) > 1)
          }
          onBlur={() => enter(axis, value[axis], true)}
        />
      ))}
      <Text kind="quiet">{t("coordinates.hint")}</Text>
      {point && !isWithin(point, MANITOBA) && (
        <Notice tone="warning">{t("coordinates.outside")}</Notice>
      )}
      {repaired && (
        <Button
          label={t("coordinates.addMinus", { lon: toFields(repaired).lon })}
          onPress={() => onChange(toFields(repaired))}
        />
      )}
    </>
  );
};
