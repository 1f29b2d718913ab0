import { toast } from "@/components/ui/toast";
import { i18n } from "@/shared/instances/i18n.instance";

/** Says that a write failed, and why. */
export const describeSaveFailure = (error: unknown): string =>
  /quota|full|space/i.test(String(error))
    ? i18n.t("common.storageFull")
    : i18n.t("common.notSaved", {
        reason: error instanceof Error ? error.message : String(error),
      });

export const toastSaveFailure = (error: unknown): void =>
  toast(describeSaveFailure(error), "error");
