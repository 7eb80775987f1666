import { useMemo } from 'react';
import type { Account } from '../api/generatedApi';
import { useClock } from './ClockContext';
import type { Session } from './session';
import { useStoreSelector } from './SessionContext';

function hasTierExpired({ tierExpiresAt }: Account, now: string): boolean {
  return tierExpiresAt !== null && tierExpiresAt <= now;
}

function applyFreeTier(account: Account): Account {
  return { ...account, tier: 'free', limits: account.limitsByTier.free };
}

/** Returns the account with its effective tier and limits: premium lapses offline too. */
export function getAccount({ store, services }: Session): Account {
  const { account } = store.getState();
  return hasTierExpired(account, services.getCurrentTime().toISOString())
    ? applyFreeTier(account)
    : account;
}

/** The hook form of `getAccount`. */
export function useAccount(): Account {
  const account = useStoreSelector((state) => state.account);
  const hasExpired = hasTierExpired(account, useClock().now);
  return useMemo(() => (hasExpired ? applyFreeTier(account) : account), [account, hasExpired]);
}
