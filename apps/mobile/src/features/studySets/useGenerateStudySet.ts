import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/apiError';
import { useCreateStudySetMutation, type NewStudySet } from '../../api/generatedApi';
import { useShowToast } from '../../components/ToastProvider';
import { studySets } from '../../db/schema/study';
import { useAccount } from '../../store/account';
import { useSession } from '../../store/SessionContext';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import {
  listSetsWithSources,
  resolveSourceIds,
  type GenerationRequest,
  type SetSources,
} from './sources.endpoints';

interface StudySetGenerator {
  /** Starts generation and opens the new set, or the upgrade sheet for a locked type. Resolves with whether it started. */
  generateStudySet: (request: GenerationRequest) => Promise<boolean>;
  /** Opens the set that has the request's type and sources, and generates it if there is none. */
  openOrGenerateSet: (request: GenerationRequest & SetSources) => Promise<void>;
  isPending: boolean;
}

/** `onError` replaces the toast, which an open sheet would cover. */
export function useGenerateStudySet(onError?: (message: string) => void): StudySetGenerator {
  const { t } = useTranslation();
  const { database, services, syncNow } = useSession();
  const { limits } = useAccount();
  const showToast = useShowToast();
  const openUpgradeSheet = useOpenUpgradeSheet();
  const [createStudySet] = useCreateStudySetMutation();
  const [isPending, setIsPending] = useState(false);
  // A request keeps its id until it succeeds, so a retry after a lost response creates no second set.
  const idsByRequest = useRef(new Map<string, string>());
  const reportError = onError ?? ((message: string) => showToast({ message }));

  async function sendRequest(request: Omit<NewStudySet, 'id'>): Promise<string> {
    const requestKey = JSON.stringify(request);
    const id = idsByRequest.current.get(requestKey) ?? services.createId();
    idsByRequest.current.set(requestKey, id);
    const { deletedAt, ...studySet } = await createStudySet({
      newStudySet: { ...request, id },
    }).unwrap();
    // A concurrent pull may already have stored a later version.
    await database.write((executor) =>
      executor.insert(studySets).values(studySet).onConflictDoNothing(),
    );
    idsByRequest.current.delete(requestKey);
    void syncNow();
    return id;
  }

  async function generateStudySet(request: GenerationRequest): Promise<boolean> {
    if (isPending) return false;
    if (!limits.studySetTypes.includes(request.type)) {
      openUpgradeSheet('studyTools');
      return false;
    }
    setIsPending(true);
    try {
      const sourceMaterialIds = await database.read((executor) =>
        resolveSourceIds(executor, request),
      );
      if (sourceMaterialIds.length === 0) {
        reportError(t('studySets.sourcesDeleted'));
        return false;
      }
      const studySetId = await sendRequest({ ...request, sourceMaterialIds });
      router.push(`/study-set/${studySetId}?isNew=true`);
      return true;
    } catch (error) {
      reportError(getErrorMessage(error));
      return false;
    } finally {
      setIsPending(false);
    }
  }

  async function openOrGenerateSet(request: GenerationRequest & SetSources): Promise<void> {
    const existingSets = await database.read((executor) => listSetsWithSources(executor, request));
    const studySet = existingSets.find(({ type }) => type === request.type);
    if (studySet) router.push(`/study-set/${studySet.id}`);
    else await generateStudySet(request);
  }

  return { generateStudySet, openOrGenerateSet, isPending };
}
