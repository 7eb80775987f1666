import { BillingError, type BillingErrorCode, type Entitlement } from '../../services/billing';
import type { Session } from '../../store/session';
import { submitReceipt } from './receipts';

export type PurchaseOutcome =
  BillingErrorCode | 'accepted' | 'invalid' | 'unsent' | 'nothing_to_restore' | 'failed';

export function getFailureOutcome(error: unknown): PurchaseOutcome {
  return error instanceof BillingError ? error.code : 'failed';
}

/** Waits for the store's answer to a purchase or a restore, and passes its receipt to the server. */
export async function completePurchase(
  session: Session,
  storeRequest: Promise<Entitlement>,
): Promise<PurchaseOutcome> {
  try {
    const { tier, receipt } = await storeRequest;
    if (tier === 'free' || receipt === null) return 'nothing_to_restore';
    return await submitReceipt(session, receipt);
  } catch (error) {
    return getFailureOutcome(error);
  }
}
