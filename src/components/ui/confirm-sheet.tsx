import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface ConfirmSheetProps {
  title: string;
  message: string;
  action: string;
  danger?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export const ConfirmSheet = ({
  title,
  message,
  action,
  danger,
  onConfirm,
  onClose,
}: ConfirmSheetProps) => {
  const { t } = useTranslation();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button
        tone={danger ? "danger" : "main"}
        label={action}
        onPress={confirm}
      />
      <Button label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
};
