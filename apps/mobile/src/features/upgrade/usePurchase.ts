import { useCallback, useEffect, useState } from 'react';
import type { BillingPlan } from '../../services/billing';
import { useSession } from '../../store/SessionContext';
import { completePurchase, getFailureOutcome, type PurchaseOutcome } from './purchase';
import { submitReceipt } from './receipts';
import { useGetPendingReceiptQuery } from './upgrade.endpoints';

interface Purchase {
  /** Undefined while loading, and empty if the store returned none. */
  plans: BillingPlan[] | undefined;
  status: PurchaseOutcome | 'idle' | 'running';
  reloadPlans: () => void;
  buyPlan: (planId: string) => Promise<void>;
  restorePurchase: () => Promise<void>;
  /** Set while a paid purchase has not reached the server. */
  resendReceipt?: () => Promise<void>;
}

export function usePurchase(): Purchase {
  const session = useSession();
  const { billing, playHaptic } = session.services;
  const { data: pendingReceipt } = useGetPendingReceiptQuery();
  const [plans, setPlans] = useState<BillingPlan[]>();
  const [status, setStatus] = useState<Purchase['status']>('idle');

  const loadPlans = useCallback(() => {
    billing.getPlans().then(setPlans, (error: unknown) => {
      setPlans([]);
      setStatus(getFailureOutcome(error));
    });
  }, [billing]);
  useEffect(loadPlans, [loadPlans]);

  async function trackRequest(request: Promise<PurchaseOutcome>): Promise<void> {
    setStatus('running');
    const outcome = await request;
    if (outcome === 'accepted') playHaptic('success');
    setStatus(outcome);
  }

  return {
    plans,
    status: pendingReceipt && status !== 'running' ? 'unsent' : status,
    reloadPlans() {
      setPlans(undefined);
      setStatus('idle');
      loadPlans();
    },
    buyPlan: (planId) => trackRequest(completePurchase(session, billing.purchase(planId))),
    restorePurchase: () => trackRequest(completePurchase(session, billing.restore())),
    resendReceipt: pendingReceipt
      ? () => trackRequest(submitReceipt(session, pendingReceipt))
      : undefined,
  };
}
