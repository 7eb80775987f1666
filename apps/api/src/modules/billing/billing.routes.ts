import { z } from 'zod';
import { ApiError } from '../../http/errors';
import { defineRoute, type Route } from '../../http/route';
import { describeAccount } from '../account/account.rules';
import { accountSchema } from '../account/account.schemas';
import { setTier } from '../account/account.service';

export const billingRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'submitReceipt',
      summary: "Set the account's tier from a store receipt",
      method: 'post',
      path: '/billing/receipts',
      body: z.object({ receipt: z.string().min(1).max(100_000) }),
      response: accountSchema,
    },
    async ({ dependencies, user, body }) => {
      const { database, receiptVerifier } = dependencies;
      if (!receiptVerifier)
        throw new ApiError('billing_unavailable', 'The server has no receiptVerifier');
      const entitlement = await receiptVerifier.verifyReceipt(body.receipt, user.id);
      if (!entitlement)
        throw new ApiError('invalid_receipt', 'The store did not recognize receipt');
      return describeAccount(
        dependencies,
        await setTier(database, user.email, entitlement.tier, entitlement.expiresAt),
      );
    },
  ),
];
