import type { Tier } from '../../db/schema/accounts';

interface Entitlement {
  tier: Tier;
  expiresAt: string | null;
}

export interface ReceiptVerifier {
  /** Returns null if the store does not recognize `receipt` as a purchase by `userId`. */
  verifyReceipt: (receipt: string, userId: string) => Promise<Entitlement | null>;
}
