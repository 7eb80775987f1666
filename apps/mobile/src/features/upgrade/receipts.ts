import { getErrorCode } from '../../api/apiError';
import { generatedApi } from '../../api/generatedApi';
import { defineDeviceValue } from '../../db/deviceValue';
import type { Session } from '../../store/session';

/** Outlives a restart, so that a paid purchase reaches the server once it is reachable. */
export const pendingReceiptValue = defineDeviceValue<string | null>('pendingReceipt', null);

type ReceiptResult = 'accepted' | 'invalid' | 'unsent';

async function sendReceipt(session: Session, receipt: string): Promise<ReceiptResult> {
  const { data: account, error } = await session.store.dispatch(
    generatedApi.endpoints.submitReceipt.initiate({ body: { receipt } }, { track: false }),
  );
  if (session.hasEnded || (error && getErrorCode(error) !== 'invalid_receipt')) return 'unsent';
  if (account) await session.setAccount(account);
  await session.database.write(async (executor) => {
    // A newer receipt may have arrived during the request.
    if ((await pendingReceiptValue.read(executor)) === receipt)
      await pendingReceiptValue.write(executor, null);
  });
  return account ? 'accepted' : 'invalid';
}

export async function submitReceipt(session: Session, receipt: string): Promise<ReceiptResult> {
  await session.database.write((executor) => pendingReceiptValue.write(executor, receipt));
  return sendReceipt(session, receipt);
}

export async function retryPendingReceipt(session: Session): Promise<void> {
  const receipt = await session.database.read(pendingReceiptValue.read);
  if (receipt !== null) await sendReceipt(session, receipt);
}
