import { expect, test } from 'vitest';
import { fakeReceiptVerifier } from '../../../dev/receiptVerifier.fake';
import { createAccount } from '../../../test/accounts';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer({ receiptVerifier: fakeReceiptVerifier });
const serverWithoutBilling = await startTestServer();
const RECEIPT = 'premium-until:2028-01-01T00:00:00.000Z';

test('grants the entitlement of a verified receipt', async () => {
  const account = await createAccount(server);

  const { body } = await account.request.post('/billing/receipts').send({ receipt: RECEIPT });

  expect(body).toMatchObject({ tier: 'premium', tierExpiresAt: '2028-01-01T00:00:00.000Z' });
});

test('rejects a receipt that the store does not recognize', async () => {
  const account = await createAccount(server);

  const { body } = await account.request.post('/billing/receipts').send({ receipt: 'unknown' });

  expect(body.error.code).toBe('invalid_receipt');
});

test('returns billing_unavailable with the production adapters', async () => {
  const account = await createAccount(serverWithoutBilling);

  const { body } = await account.request.post('/billing/receipts').send({ receipt: RECEIPT });

  expect(body.error.code).toBe('billing_unavailable');
});
