import { useState } from 'react';
import { getErrorCode, getErrorMessage } from '../../api/apiError';
import { useRetryStudySetMutation } from '../../api/generatedApi';
import { useShowToast } from '../../components/ToastProvider';
import { useSession } from '../../store/SessionContext';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';

export function useRetryStudySet(id: string): {
  retryGeneration: () => Promise<void>;
  isPending: boolean;
} {
  const { syncNow } = useSession();
  const showToast = useShowToast();
  const openUpgradeSheet = useOpenUpgradeSheet();
  const [retryStudySet] = useRetryStudySetMutation();
  const [isPending, setIsPending] = useState(false);

  async function retryGeneration(): Promise<void> {
    setIsPending(true);
    const { error } = await retryStudySet({ id });
    if (!error) await syncNow();
    else if (getErrorCode(error) === 'premium_required') openUpgradeSheet('studyTools');
    else showToast({ message: getErrorMessage(error) });
    setIsPending(false);
  }

  return { retryGeneration, isPending };
}
