import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { MOST_OFFSET_MIN, readOffset } from "@/shared/interfaces/settings";
import { updateSettings, useSettings } from "@/shared/stores/settings.store";
import { toastSaveFailure } from "./save-failure";

interface OffsetFieldProps {
  label: string;
  setting: "lightBeforeMin" | "lightAfterMin";
  lawMin: number;
}

export const OffsetField = ({ label, setting, lawMin }: OffsetFieldProps) => {
  const { t } = useTranslation();
  const saved = useSettings((settings) => settings[setting]) ?? lawMin;
  const [typed, setTyped] = useState<string | null>(null);

  const change = (text: string): void => {
    setTyped(text);
    const minutes = readOffset(text);
    // The law's own value is kept as null, so that it follows next year's regulation.
    if (minutes !== null)
      updateSettings({ [setting]: minutes === lawMin ? null : minutes }).catch(
        toastSaveFailure,
      );
  };

  return (
    <>
      <Field
        label={label}
        keyboardType="number-pad"
        value={typed ?? String(saved)}
        onChangeText={change}
        onBlur={() => setTyped(null)}
        error={
          typed !== null && readOffset(typed) === null
            ? t("settings.offsetError", { most: MOST_OFFSET_MIN })
            : undefined
        }
      />
      {saved > lawMin && (
        <Notice tone="warning">
          {t("settings.widerThanLaw", { minutes: lawMin })}
        </Notice>
      )}
    </>
  );
};
