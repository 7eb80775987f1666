import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchPassagesQuery } from '../../api/generatedApi';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { GroupedList } from '../../components/GroupedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Skeleton } from '../../components/Skeleton';
import type { ClassRecord } from '../../db/records';
import { i18n } from '../../i18n/i18n';
import { useIsOnline } from '../../store/SessionContext';
import { ItemRow } from '../items/ItemRow';
import { getMaterialIcon } from '../materials/materialIcons';
import { STUDY_SET_ICONS } from '../studySets/studySetTypes';
import { PassageRow } from './PassageRow';
import { useSearchTitlesQuery, type TitleMatches } from './search.endpoints';

interface ResultRow {
  id: string;
  element: ReactNode;
}

function listTitleRows(matches: TitleMatches, classRecord: ClassRecord): ResultRow[] {
  return [
    ...matches.items.map((item) => ({
      id: item.id,
      element: <ItemRow item={item} classRecord={classRecord} omittedDetail="class" />,
    })),
    ...matches.materials.map((material) => ({
      id: material.id,
      element: (
        <ListRow
          title={material.fileName}
          subtitle={i18n.t(`materials.kinds.${material.kind}`)}
          leading={<IconTile {...getMaterialIcon(material)} />}
          hasChevron
          onPress={() => router.push(`/material/${material.id}`)}
        />
      ),
    })),
    ...matches.studySets.map(({ id, type, title }) => ({
      id,
      element: (
        <ListRow
          title={title}
          subtitle={i18n.t(`studySets.types.${type}`)}
          leading={<IconTile {...STUDY_SET_ICONS[type]} />}
          hasChevron
          onPress={() => router.push(`/study-set/${id}`)}
        />
      ),
    })),
  ];
}

interface SearchResultsProps {
  classRecord: ClassRecord;
  text: string;
}

/** Titles are searched on the phone, and the text of materials on the server. */
export function SearchResults({ classRecord, text }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const request = { classId: classRecord.id, text };
  const titleQuery = useSearchTitlesQuery(request);
  const passageQuery = useSearchPassagesQuery(isOnline ? request : skipToken);

  const titleRows = titleQuery.data ? listTitleRows(titleQuery.data, classRecord) : [];
  const passages = isOnline && !passageQuery.error ? passageQuery.data?.results : [];
  const passageRows = (passages ?? []).map((result) => ({
    id: result.citation.passageId,
    element: <PassageRow result={result} searchText={text} />,
  }));

  function renderEmptyState(): ReactNode {
    if (!passages || !titleQuery.data) return <Skeleton />;
    if (!isOnline || passageQuery.error) return null;
    return (
      <EmptyState
        isInline
        pose="thinking"
        title={t('search.noResults.title')}
        message={t('search.noResults.message')}
      />
    );
  }

  return (
    <GroupedList
      sections={[
        { key: 'titles', title: t('search.titles'), rows: titleRows },
        { key: 'passages', title: t('search.passages'), rows: passageRows },
      ]}
      renderRow={(row) => row.element}
      ListHeaderComponent={
        isOnline ? (
          <ErrorBanner error={passageQuery.error} onRetry={passageQuery.refetch} />
        ) : (
          <OfflineBanner message={t('search.offline')} />
        )
      }
      ListEmptyComponent={<>{renderEmptyState()}</>}
    />
  );
}
