import type { Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Text } from "./text";

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export const Field = ({ label, error, multiline, ...props }: FieldProps) => (
  <View className="gap-1">
    <Text kind="quiet">{label}</Text>
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      multiline={multiline}
      maxFontSizeMultiplier={2}
      keyboardAppearance="dark"
      textAlignVertical={multiline ? "top" : "center"}
      className={twMerge(
        "min-h-14 rounded-card border bg-panel px-4 py-3 font-body text-base text-ink focus:border-dusk web:outline-none",
        multiline && "min-h-24",
        error ? "border-alarm" : "border-rule",
      )}
      {...props}
    />
    {error ? (
      <Text kind="quiet" role="alert" className="text-alarm">
        {error}
      </Text>
    ) : null}
  </View>
);
