import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { useIsOnline } from '../../../store/SessionContext';
import { MaterialHeader } from '../MaterialHeader';
import type { MaterialEntry } from '../materials.endpoints';
import { needsReview } from '../materialStatus.rules';
import { FlashcardsButton } from './FlashcardsButton';
import { PlayerBar } from './PlayerBar';
import { ReaderList } from './ReaderList';
import { buildReaderDocument } from './readerRows.rules';
import { MatchNavigator, SearchHeader } from './SearchHeader';
import { findCitedRange, type TextMark } from './textMarks.rules';
import { useMaterialContent } from './useMaterialContent';
import { usePlayback } from './usePlayback';
import { useTextSearch } from './useTextSearch';

interface MaterialReaderProps {
  entry: MaterialEntry;
  passageId?: string;
  snippet?: string;
}

export function MaterialReader({ entry, passageId, snippet }: MaterialReaderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useMaterialContent(entry.id);
  const content = query.data;
  const document = useMemo(() => buildReaderDocument(content?.passages ?? []), [content]);
  const citedRange = useMemo(
    () => findCitedRange(document, passageId, snippet),
    [document, passageId, snippet],
  );
  const search = useTextSearch(document.text);
  const playback = usePlayback(entry, content?.parts);
  const [hasSearched, setHasSearched] = useState(false);

  const currentMatch = search.matches[search.matchIndex];
  const markedRanges = citedRange && !hasSearched ? [citedRange] : search.matches;
  const marks = markedRanges.map((range): TextMark => ({
    ...range,
    style: range === currentMatch ? 'currentMatch' : 'match',
  }));

  function openSearch(): void {
    setHasSearched(true);
    search.setQuery('');
  }

  function renderBody(): ReactNode {
    if (content) {
      const target = hasSearched ? currentMatch : citedRange;
      return <ReaderList rows={document.rows} marks={marks} target={target} playback={playback} />;
    }
    if (isOnline || !query.error) return <QueryFallback query={query} />;
    return (
      <View style={[layout.fill, layout.screenPadding]}>
        <EmptyState
          title={t('materials.reader.offlineTitle')}
          message={t('materials.reader.offlineMessage')}
        />
      </View>
    );
  }

  function renderFooter(): ReactNode {
    if (search.query !== null) return search.query !== '' && <MatchNavigator search={search} />;
    if (playback) return <PlayerBar playback={playback} />;
    if (passageId || !entry.classRecord.isActive) return null;
    if (entry.kind !== 'syllabus') return content && <FlashcardsButton entry={entry} />;
    if (!needsReview(entry)) return null;
    return (
      <Button
        label={t('materials.menu.review')}
        onPress={() => router.navigate(`/material/${entry.id}/review`)}
      />
    );
  }

  const header = (
    <MaterialHeader entry={entry} parts={content?.parts}>
      {content && (
        <IconButton icon={Search} label={t('materials.reader.search')} onPress={openSearch} />
      )}
    </MaterialHeader>
  );
  return (
    <Screen header={search.query === null ? header : <SearchHeader search={search} />}>
      {renderBody()}
      <ScreenFooter>{renderFooter()}</ScreenFooter>
    </Screen>
  );
}
