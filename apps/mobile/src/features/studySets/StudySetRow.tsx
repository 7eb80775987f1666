import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { describeStudySet } from './describeStudySet';
import { GeneratingBar } from './GeneratingBar';
import type { StudySetSummary } from './studySets.endpoints';
import { STUDY_SET_ICONS } from './studySetTypes';
import { useRetryStudySet } from './useRetryStudySet';

function getBadge({ dueCount, newCount, examEndsAt }: StudySetSummary): BadgeProps | null {
  if (examEndsAt) return { label: i18n.t('studySets.inProgress'), tone: 'warning' };
  if (dueCount > 0)
    return { label: i18n.t('studySets.dueCount', { count: dueCount }), tone: 'primary' };
  return newCount > 0
    ? { label: i18n.t('studySets.newCount', { count: newCount }), tone: 'success' }
    : null;
}

function RetryChip({ studySetId }: { studySetId: string }): ReactNode {
  const { t } = useTranslation();
  const { retryGeneration, isPending } = useRetryStudySet(studySetId);
  return (
    <Chip
      icon={RotateCw}
      label={t('common.retry')}
      tone={isPending ? 'neutral' : 'danger'}
      isDisabled={isPending}
      onPress={retryGeneration}
    />
  );
}

interface StudySetRowProps {
  studySet: StudySetSummary;
  isClassActive: boolean;
  isOnline: boolean;
}

export function StudySetRow({ studySet, isClassActive, isOnline }: StudySetRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, type, title, status, error } = studySet;
  const { icon, tone } = STUDY_SET_ICONS[type];
  const rowProps = {
    title,
    leading: <IconTile icon={icon} tone={status === 'failed' ? 'neutral' : tone} />,
    onPress: () => router.navigate(`/study-set/${id}`),
  };

  if (status === 'generating') {
    return (
      <ListRow {...rowProps} subtitle={t(`studySets.generating.${type}`)}>
        <GeneratingBar />
      </ListRow>
    );
  }
  if (status === 'failed') {
    const reason = t(`studySets.failures.${error ?? 'generation_failed'}.caption`);
    return (
      <ListRow
        {...rowProps}
        label={`${title}, ${reason}`}
        trailingControl={isClassActive && isOnline && <RetryChip key={id} studySetId={id} />}
      >
        <Typography variant="caption" color="dangerText">
          {reason}
        </Typography>
      </ListRow>
    );
  }

  const badge = isClassActive ? getBadge(studySet) : null;
  const isTypeImplied = type === 'flashcards' || type === 'questions';
  const subtitle = joinDetails(
    !isTypeImplied && t(`studySets.types.${type}`),
    describeStudySet(studySet),
  );
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      label={joinDetails(title, subtitle, badge?.label)}
      trailing={badge && <Badge {...badge} />}
      hasChevron={!badge}
    />
  );
}
