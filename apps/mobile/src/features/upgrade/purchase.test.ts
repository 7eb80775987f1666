import { buildAccount } from '../../../test/accounts';
import { createErrorResponse, startDevice } from '../../../test/device';
import { unavailableBilling } from '../../services/billing';
import { getAccount } from '../../store/account';
import { completePurchase } from './purchase';
import { pendingReceiptValue, retryPendingReceipt } from './receipts';

async function startFreeDevice(billingState = {}) {
  const account = buildAccount();
  const verifyReceipt = jest.fn(
    () => (server.account = buildAccount('premium', { id: account.id })),
  );
  const { session, services, server } = await startDevice({
    account,
    routes: { 'POST /billing/receipts': verifyReceipt },
  });
  services.billing.state.update({ responseDelayMs: 0, ...billingState });
  const buyPlan = () => completePurchase(session, services.billing.purchase('premium.monthly'));
  return { session, services, verifyReceipt, buyPlan };
}

test('a purchase takes its tier from the server', async () => {
  const { session, buyPlan } = await startFreeDevice();

  expect(await buyPlan()).toBe('accepted');
  expect(getAccount(session).tier).toBe('premium');
});

test.each(['refused', 'timed_out', 'pending', 'cancelled'])(
  'a %s purchase sends no receipt',
  async (outcome) => {
    const { verifyReceipt, buyPlan } = await startFreeDevice({ outcome });

    expect(await buyPlan()).toBe(outcome);
    expect(verifyReceipt).not.toHaveBeenCalled();
  },
);

test('the production adapter reports that billing is unavailable', async () => {
  const { session } = await startFreeDevice();

  expect(await completePurchase(session, unavailableBilling.restore())).toBe('unavailable');
});

test.each([
  [null, 'nothing_to_restore'],
  ['2027-01-01T00:00:00.000Z', 'nothing_to_restore'],
  ['2027-06-01T00:00:00.000Z', 'accepted'],
])('restoring with expiresAt %s gives %s', async (expiresAt, outcome) => {
  const { session, services } = await startFreeDevice({ expiresAt });

  expect(await completePurchase(session, services.billing.restore())).toBe(outcome);
});

test('a receipt that could not reach the server is sent later', async () => {
  const { session, services, buyPlan } = await startFreeDevice();
  services.connectivity.state.update({ isOnline: false });
  expect(await buyPlan()).toBe('unsent');
  services.connectivity.state.update({ isOnline: true });

  await retryPendingReceipt(session);

  expect(await session.database.read(pendingReceiptValue.read)).toBeNull();
  expect(getAccount(session).tier).toBe('premium');
});

test('a receipt that the server refuses is not sent again', async () => {
  const { session, verifyReceipt, buyPlan } = await startFreeDevice();
  verifyReceipt.mockReturnValue(createErrorResponse(400, 'invalid_receipt'));
  expect(await buyPlan()).toBe('invalid');

  await retryPendingReceipt(session);

  expect(verifyReceipt).toHaveBeenCalledTimes(1);
});
