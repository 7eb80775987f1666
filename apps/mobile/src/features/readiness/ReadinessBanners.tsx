import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../store/SessionContext';
import { openFlashcards } from '../flashcards/flashcardRoutes';
import { useCountCardsQuery, type CardScope } from '../flashcards/flashcards.endpoints';
import { useStudyTopics } from '../studySets/useStudyTopics';
import type { ExamReadiness } from './readiness.endpoints';

/** Offers the cards in `scope` as practice. Renders nothing without any. */
export function PracticeBanner({ scope }: { scope: CardScope }): ReactNode {
  const { t } = useTranslation();
  const { data: cardCount = 0 } = useCountCardsQuery(scope);
  if (cardCount === 0) return null;
  return (
    <Banner
      tone="primary"
      icon={Layers}
      message={t('readiness.practice.message', { count: cardCount })}
      action={{
        label: t('readiness.practice.action'),
        onPress: () => openFlashcards({ ...scope, isPractice: true }),
      }}
    />
  );
}

/** Offers flashcards for the covered materials that the mastery omits. */
export function UncitedMaterialsBanner({
  readiness: { exam, uncitedMaterialIds },
}: {
  readiness: ExamReadiness;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openTopics } = useStudyTopics();
  if (uncitedMaterialIds.length === 0) return null;

  const action = {
    label: t('readiness.uncited.action'),
    onPress: () =>
      openTopics({ classId: exam.classId, topicIds: [], sourceMaterialIds: uncitedMaterialIds }),
  };
  return (
    <Banner
      tone="warning"
      icon={Sparkles}
      message={t('readiness.uncited.message', { count: uncitedMaterialIds.length })}
      action={isOnline ? action : undefined}
    />
  );
}
