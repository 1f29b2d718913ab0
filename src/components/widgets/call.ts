import { toast } from "@/components/ui/toast";
import { i18n } from "@/shared/instances/i18n.instance";
import { dial } from "@/shared/services/phone";

/** Dials, or shows the number on a device that cannot. */
export const call = async (number: string): Promise<void> => {
  if (!(await dial(number)))
    toast(i18n.t("tip.cannotCall", { number }), "error");
};
