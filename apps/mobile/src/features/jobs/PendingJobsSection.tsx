import { router, useFocusEffect } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import { useColors } from '../../theme/theme';
import { getClassLabel } from '../classes/classes.rules';
import { MaterialRow } from '../materials/MaterialRow';
import {
  useListPendingMaterialEntriesQuery,
  type MaterialEntry,
} from '../materials/materials.endpoints';
import { useListUnfinishedStudySetsQuery, type UnfinishedStudySet } from './jobs.endpoints';

const PREVIEW_ROW_COUNT = 3;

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

function renderJob(job: MaterialEntry | UnfinishedStudySet): ReactNode {
  return 'fileName' in job ? (
    <MaterialRow key={job.id} entry={job} showsClass />
  ) : (
    <StudySetJobRow key={job.id} {...job} />
  );
}

/** Home's uploads, running and failed jobs, and syllabi to review. Renders nothing without any. */
export function PendingJobsSection(): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: entries = [] } = useListPendingMaterialEntriesQuery();
  const { data: studySets = [] } = useListUnfinishedStudySetsQuery();
  // Each row opens a screen, and the sheet must not reappear when Home is next shown.
  useFocusEffect(useCallback(() => () => setIsSheetVisible(false), []));
  const jobs = [...entries, ...studySets];
  if (jobs.length === 0) {
    // Otherwise the sheet would open by itself with the next job.
    if (isSheetVisible) setIsSheetVisible(false);
    return null;
  }

  const title = t('materials.jobs.title');
  const showAllAction = {
    label: t('materials.jobs.showAll', { count: jobs.length }),
    onPress: () => setIsSheetVisible(true),
  };
  return (
    <View>
      <SectionHeader
        title={title}
        action={jobs.length > PREVIEW_ROW_COUNT ? showAllAction : undefined}
      />
      <ListGroup>{jobs.slice(0, PREVIEW_ROW_COUNT).map(renderJob)}</ListGroup>
      <Sheet
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
        hasList
      >
        <SheetList rows={jobs} renderRow={renderJob} />
      </Sheet>
    </View>
  );
}
