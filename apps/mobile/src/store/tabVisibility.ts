import { createContext, use } from 'react';

/** True inside the tabs while a pushed screen covers them. */
export const TabsCoveredContext = createContext(false);

/**
 * Returns options that pause a tab's query while the tabs are covered, so that it does not run
 * again after each answer in a player. A paused query keeps its `data`.
 */
export function useTabQueryOptions(): { skip: boolean } {
  return { skip: use(TabsCoveredContext) };
}
