import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { usePosition } from "@/shared/stores/position.store";
import { askForLocation } from "./ask-for-location";

const usePrompt = create(() => ({ open: false }));

const close = (): void => usePrompt.setState({ open: false });

/** For an action that needs the position. True if location is off, and the user is now being asked. */
export const promptIfLocationOff = (): boolean => {
  const open = usePosition.getState().reading.state === "off";
  usePrompt.setState({ open });
  return open;
};

/** Over every screen, so that nobody is sent to Settings without a word. */
export const LocationPrompt = () => {
  const { t } = useTranslation();
  return (
    usePrompt(({ open }) => open) && (
      <ConfirmSheet
        title={t("banner.off")}
        message={t("banner.needed")}
        action={t("banner.enable")}
        onConfirm={askForLocation}
        onClose={close}
      />
    )
  );
};
