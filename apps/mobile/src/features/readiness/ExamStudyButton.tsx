import Layers from 'lucide-react-native/icons/layers';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsOnline } from '../../store/SessionContext';
import { useStudyTopics } from '../studySets/useStudyTopics';
import { AddMaterialButton } from '../uploads/AddMaterialButton';
import type { ExamReadiness } from './readiness.endpoints';
import { findWeakestTopic } from './readiness.rules';

interface ExamStudyButtonProps {
  readiness: ExamReadiness;
  onChooseMaterials: () => void;
}

/** The next step toward the exam: add material, choose it, make cards from it, or study. */
export function ExamStudyButton({ readiness, onChooseMaterials }: ExamStudyButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openTopics, isPending } = useStudyTopics();
  const { classMaterials, materialIds, topics } = readiness;
  const { classId } = readiness.exam;

  const weakestTopic = findWeakestTopic(topics);
  if (weakestTopic) {
    return (
      <Button
        icon={Play}
        label={t('readiness.actions.study')}
        onPress={() => openTopics({ classId, topicIds: [weakestTopic.id] })}
      />
    );
  }
  if (materialIds.length > 0) {
    return (
      <Button
        icon={Layers}
        label={t('readiness.actions.generate')}
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={() => openTopics({ classId, topicIds: [], sourceMaterialIds: materialIds })}
      />
    );
  }
  if (classMaterials.some(({ kind }) => kind !== 'syllabus'))
    return <Button label={t('readiness.actions.chooseMaterials')} onPress={onChooseMaterials} />;
  return <AddMaterialButton classId={classId} />;
}
