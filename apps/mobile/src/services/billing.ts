import type { Tier } from '../api/generatedApi';
import type { Unsubscribe } from '../lib/observable';

export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** Both prices are formatted by the store, in the buyer's currency. */
  price: string;
  monthlyPrice: string;
}

export interface Entitlement {
  tier: Tier;
  expiresAt: string | null;
  /** The server sets the account's tier from this. Null if nothing was ever bought. */
  receipt: string | null;
}

/** "pending" awaits an approval, whose result arrives through `onEntitlementChange`. */
export type BillingErrorCode = 'cancelled' | 'pending' | 'refused' | 'timed_out' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`The store request ended with code ${code}`);
  }
}

/** Each method rejects with a BillingError. */
export interface Billing {
  getPlans: () => Promise<BillingPlan[]>;
  purchase: (planId: string) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  /** Reports changes that no call caused: renewals, lapses, refunds and approvals. */
  onEntitlementChange: (listener: (entitlement: Entitlement) => void) => Unsubscribe;
}

const rejectAsUnavailable = (): Promise<never> => Promise.reject(new BillingError('unavailable'));

/** No store is integrated. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  onEntitlementChange: () => () => undefined,
};
