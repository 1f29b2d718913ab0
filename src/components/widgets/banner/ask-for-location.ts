import { toast } from "@/components/ui/toast";
import { i18n } from "@/shared/instances/i18n.instance";
import { seekLocationAccess } from "@/shared/stores/position.store";

export const askForLocation = async (): Promise<void> => {
  if (!(await seekLocationAccess()))
    toast(i18n.t("banner.allowInBrowser"), "error");
};
