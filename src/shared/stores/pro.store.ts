import { entitlementSchema } from "@/shared/interfaces/entitlement";
import { billing, refundInSandbox } from "@/shared/services/billing/billing";
import { createKeptValue } from "./kept-value";

const { useStore, load, update } = createKeptValue(
  "entitlement",
  entitlementSchema,
  {
    proUnlocked: false,
    purchaseToken: null,
    verifiedAt: null,
  },
);

export const usePro = (): boolean => useStore(({ proUnlocked }) => proUnlocked);

export const purchasePro = async (): Promise<void> =>
  update(await billing.purchasePro());

/** False if the store knows of no purchase, which takes nothing away. */
export const restorePro = async (): Promise<boolean> => {
  const entitlement = await billing.restore();
  if (entitlement.proUnlocked) await update(entitlement);
  return entitlement.proUnlocked;
};

/** Loads the entitlement and checks it with the store. Only a refund clears it. */
export const verifyPro = async (): Promise<void> => {
  try {
    await load();
    if (useStore.getState().proUnlocked) await update(await billing.verify());
  } catch {
    // A check that could not run, as when offline, changes nothing.
  }
};

export const refundSandboxPurchase = async (): Promise<void> => {
  await refundInSandbox();
  await verifyPro();
};
