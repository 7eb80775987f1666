import { instantSchema } from '../src/http/schemas';
import type { ReceiptVerifier } from '../src/modules/billing/receiptVerifier';

/** Accepts the receipts of the app's dev/billing.fake.ts: "premium-until:" and an ISO 8601 instant. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt) {
    const expiresAt = instantSchema.safeParse(/^premium-until:(.+)$/.exec(receipt)?.[1]);
    return Promise.resolve(
      expiresAt.success ? { tier: 'premium', expiresAt: expiresAt.data } : null,
    );
  },
};
