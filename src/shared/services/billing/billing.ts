import { newId } from "@/shared/services/ids";
import { HAS_STAND_INS } from "@/constants";
import type { Billing, Entitlement } from "@/shared/interfaces/entitlement";
import { readReceipt, writeReceipt } from "./sandbox-receipt";

const REFUNDED = "refunded";

const entitlementOf = (receipt: string): Entitlement => {
  const proUnlocked = receipt !== "" && receipt !== REFUNDED;
  return {
    proUnlocked,
    purchaseToken: proUnlocked ? receipt : null,
    verifiedAt: new Date().toISOString(),
  };
};

/** A pretend store, which charges nothing. */
const sandbox: Billing = {
  async purchasePro() {
    const receipt = `sandbox-${newId()}`;
    await writeReceipt(receipt);
    return entitlementOf(receipt);
  },
  restore: async () => entitlementOf(await readReceipt()),
  async verify() {
    const receipt = await readReceipt();
    if (!receipt)
      throw new Error("The sandbox has no record to verify against");
    return entitlementOf(receipt);
  },
};

const refuse = (): Promise<never> =>
  Promise.reject(new Error("No store billing has been set up"));

export const billing: Billing = HAS_STAND_INS
  ? sandbox
  : { purchasePro: refuse, restore: refuse, verify: refuse };

export const refundInSandbox = (): Promise<void> => writeReceipt(REFUNDED);
