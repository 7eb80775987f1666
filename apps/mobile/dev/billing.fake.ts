import { createEmitter } from '../src/lib/observable';
import { addMinutes, DAY_MINUTES } from '../src/lib/time';
import {
  BillingError,
  type Billing,
  type BillingErrorCode,
  type BillingPlan,
  type Entitlement,
} from '../src/services/billing';
import { createFakeState, type FakeState, type FakeStorage } from './fakeState';

const PLANS: BillingPlan[] = [
  { id: 'premium.yearly', period: 'year', price: '$39.99', monthlyPrice: '$3.33' },
  { id: 'premium.monthly', period: 'month', price: '$5.99', monthlyPrice: '$5.99' },
];
const PERIOD_DAYS = { month: 30, year: 365 };

interface FakeBillingState {
  /** How a purchase or a restore ends. "unavailable" also applies to `getPlans`. */
  outcome: 'granted' | BillingErrorCode;
  responseDelayMs: number;
  /** The end of the latest subscription. */
  expiresAt: string | null;
}

export interface FakeBilling extends Billing {
  state: FakeState<FakeBillingState>;
  /** These two change the entitlement at once, and make later purchases succeed. */
  grantPremium: () => void;
  lapsePremium: () => void;
  refusePurchases: () => void;
  timeOutPurchases: () => void;
}

export function createFakeBilling(storage: FakeStorage, getCurrentTime: () => Date): FakeBilling {
  const state = createFakeState<FakeBillingState>(storage, 'billing', {
    outcome: 'granted',
    responseDelayMs: 500,
    expiresAt: null,
  });
  const entitlementChanges = createEmitter<Entitlement>();

  function getEntitlement(): Entitlement {
    const { expiresAt } = state.get();
    const isActive = expiresAt !== null && expiresAt > getCurrentTime().toISOString();
    const receipt = expiresAt && `premium-until:${expiresAt}`;
    return { tier: isActive ? 'premium' : 'free', expiresAt, receipt };
  }

  function setRemainingDays(dayCount: number): Entitlement {
    const expiresAt = addMinutes(getCurrentTime().toISOString(), dayCount * DAY_MINUTES);
    state.update({ outcome: 'granted', expiresAt });
    return getEntitlement();
  }

  async function waitForStore(): Promise<void> {
    const { outcome, responseDelayMs } = state.get();
    await new Promise((resolve) => setTimeout(resolve, responseDelayMs));
    if (outcome !== 'granted') throw new BillingError(outcome);
  }

  return {
    state,
    getPlans: () =>
      state.get().outcome === 'unavailable'
        ? Promise.reject(new BillingError('unavailable'))
        : Promise.resolve(PLANS),
    async purchase(planId) {
      await waitForStore();
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new BillingError('refused');
      return setRemainingDays(PERIOD_DAYS[plan.period]);
    },
    restore: () => waitForStore().then(getEntitlement),
    onEntitlementChange: entitlementChanges.subscribe,
    grantPremium: () => entitlementChanges.emit(setRemainingDays(PERIOD_DAYS.month)),
    lapsePremium: () => entitlementChanges.emit(setRemainingDays(-1)),
    refusePurchases: () => state.update({ outcome: 'refused' }),
    timeOutPurchases: () => state.update({ outcome: 'timed_out' }),
  };
}
