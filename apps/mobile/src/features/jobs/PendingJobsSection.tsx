import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import { useColors } from '../../theme/theme';
import { getClassLabel } from '../classes/classes.rules';
import { MaterialRow } from '../materials/MaterialRow';
import { useListPendingMaterialEntriesQuery } from '../materials/materials.endpoints';
import { useListUnfinishedStudySetsQuery, type UnfinishedStudySet } from './jobs.endpoints';

const COLLAPSED_ROW_COUNT = 3;

function StudySetJobRow({ id, title, status, classRecord }: UnfinishedStudySet): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isFailed = status === 'failed';
  const subtitle = joinDetails(
    getClassLabel(classRecord),
    t(isFailed ? 'materials.jobs.generationFailed' : 'materials.jobs.generating'),
  );
  return (
    <ListRow
      title={title}
      label={joinDetails(title, subtitle)}
      leading={<IconTile icon={Sparkles} color={classRecord.color} />}
      trailing={!isFailed && <ActivityIndicator aria-hidden color={colors.primaryText} />}
      hasChevron={isFailed}
      onPress={() => router.navigate(`/study-set/${id}`)}
    >
      <Typography variant="caption" color={isFailed ? 'dangerText' : 'textSecondary'}>
        {subtitle}
      </Typography>
    </ListRow>
  );
}

/** Home's uploads, running and failed jobs, and syllabi to review. Renders nothing without any. */
export function PendingJobsSection(): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: entries = [] } = useListPendingMaterialEntriesQuery();
  const { data: studySets = [] } = useListUnfinishedStudySetsQuery();
  const rows = [
    ...entries.map((entry) => <MaterialRow key={entry.id} entry={entry} showsClass />),
    ...studySets.map((studySet) => <StudySetJobRow key={studySet.id} {...studySet} />),
  ];
  if (rows.length === 0) return null;

  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT;
  const expandAction = {
    label: t('materials.jobs.showAll', { count: rows.length }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <View>
      <SectionHeader
        title={t('materials.jobs.title')}
        action={isCollapsed ? expandAction : undefined}
      />
      <ListGroup>{isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}</ListGroup>
    </View>
  );
}
