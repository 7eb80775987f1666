import { createContext } from 'react';
import { useRequiredContext } from '../../lib/useRequiredContext';
import type { Round } from './round.rules';

/** The player's props follow a tap in a background render. This round does not wait for it. */
export const LatestRoundContext = createContext<Round | null>(null);

export function useLatestRound(): Round {
  return useRequiredContext(LatestRoundContext, 'LatestRoundContext');
}
