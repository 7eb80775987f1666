import { router, type Href } from 'expo-router';
import { use } from 'react';
import { ModalLockContext } from './useModalLock';

/** Navigates once any open sheet has closed. A covered screen is frozen, so its sheet would stay up. */
export function usePushAfterSheet(): (href: Href) => void {
  const modalLock = use(ModalLockContext);
  return (href) => void modalLock.waitForUnlock().then(() => router.push(href));
}
