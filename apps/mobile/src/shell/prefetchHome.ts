import { flashcardsApi } from '../features/flashcards/flashcards.endpoints';
import { homeApi } from '../features/home/home.endpoints';
import { onboardingApi } from '../features/onboarding/onboarding.endpoints';
import { getLocalDate, getStartOfMinute } from '../lib/time';
import type { Session } from '../store/session';

const PREFETCH_OPTIONS = { subscribe: false };

/** Runs the queries of the top of Home, so that its first frame has content instead of a skeleton. */
export async function prefetchHome({ store, services }: Session): Promise<void> {
  const { timeZone } = store.getState().account;
  const now = getStartOfMinute(services.getCurrentTime());
  const today = getLocalDate(now, timeZone);
  await Promise.all([
    store.dispatch(onboardingApi.endpoints.getSetupStatus.initiate(undefined, PREFETCH_OPTIONS)),
    store.dispatch(homeApi.endpoints.getHomeSummary.initiate({ now, timeZone }, PREFETCH_OPTIONS)),
    store.dispatch(
      flashcardsApi.endpoints.listDueCounts.initiate({ today, timeZone }, PREFETCH_OPTIONS),
    ),
  ]);
}
