import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field, type FieldProps } from "@/components/ui/field";
import {
  type FormError,
  LONGEST,
  type TextField,
  type WaypointForm,
} from "@/domain/waypoints/form";

interface TextEntryProps extends Omit<FieldProps, "label"> {
  name: TextField;
}

/** A text field of the waypoint form. Over-long text gets an error, and is never cut. */
export const TextEntry = ({ name, ...props }: TextEntryProps) => {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<WaypointForm, TextField>({ name });
  const error = fieldState.error?.message as FormError | undefined;
  return (
    <Field
      ref={ref}
      label={t(`waypoints.fields.${name}`)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && t(`waypoints.errors.${error}`, { most: LONGEST[name] })}
      {...props}
    />
  );
};
