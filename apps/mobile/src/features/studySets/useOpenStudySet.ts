import { router } from 'expo-router';
import { use } from 'react';
import { ModalLockContext } from '../../components/useModalLock';

/** Navigates once any open sheet has closed. A covered screen is frozen, so its sheet would stay up. */
export function useOpenStudySet(): (studySetId: string) => void {
  const modalLock = use(ModalLockContext);
  return (studySetId) =>
    void modalLock.waitForUnlock().then(() => router.push(`/study-set/${studySetId}`));
}
