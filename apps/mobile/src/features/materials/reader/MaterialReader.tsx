import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen, ScreenFooter, ScrollScreen } from '../../../components/Screen';
import { useIsOnline } from '../../../store/SessionContext';
import { MaterialStudyActions } from '../../studySets/MaterialStudyActions';
import type { CachedContent } from '../materialCache';
import { MaterialHeader } from '../MaterialHeader';
import type { MaterialEntry } from '../materials.endpoints';
import { needsReview } from '../materialStatus.rules';
import { SnippetCard } from '../SnippetCard';
import { listContents } from './contents.rules';
import { ContentsSheet } from './ContentsSheet';
import { PlayerBar } from './PlayerBar';
import { ReaderList } from './ReaderList';
import { buildReaderDocument, findRowAtTime, type TextRange } from './readerRows.rules';
import { MatchNavigator, SearchHeader } from './SearchHeader';
import { findCitedRange, type TextMark } from './textMarks.rules';
import { useMaterialContent } from './useMaterialContent';
import { useRecordingPlayback } from './useRecordingPlayback';
import { useTextSearch } from './useTextSearch';

interface MaterialReaderProps {
  entry: MaterialEntry;
  passageId?: string;
  snippet?: string;
}

function NextStep({ entry }: { entry: MaterialEntry }): ReactNode {
  const { t } = useTranslation();
  if (!entry.classRecord.isActive) return null;
  if (entry.kind !== 'syllabus') return <MaterialStudyActions entry={entry} />;
  if (!needsReview(entry)) return null;
  return (
    <Button
      label={t('materials.menu.review')}
      onPress={() => router.navigate(`/material/${entry.id}/review`)}
    />
  );
}

function LoadedReader({
  entry,
  passageId,
  snippet,
  content,
}: MaterialReaderProps & { content: CachedContent }): ReactNode {
  const { t } = useTranslation();
  const document = useMemo(() => buildReaderDocument(content.passages), [content]);
  const contents = useMemo(() => listContents(document.rows), [document]);
  const [citedRange] = useState(() => findCitedRange(document, passageId, snippet));
  const [target, setTarget] = useState<TextRange | undefined>(citedRange);
  const [isContentsVisible, setIsContentsVisible] = useState(false);
  const search = useTextSearch(document.text);
  const playback = useRecordingPlayback(entry, content.parts);

  const isSearching = search.query !== null;
  const currentMatch = search.matches[search.matchIndex];
  const marks = (citedRange && !isSearching ? [citedRange] : search.matches).map(
    (range): TextMark => ({
      ...range,
      style: range === currentMatch ? 'currentMatch' : 'match',
    }),
  );

  function openSearch(): void {
    setTarget(undefined);
    search.setQuery('');
  }

  const header = (
    <MaterialHeader
      entry={entry}
      parts={content.parts}
      onShowContents={contents.length > 1 ? () => setIsContentsVisible(true) : undefined}
    >
      <IconButton icon={Search} label={t('materials.reader.search')} onPress={openSearch} />
    </MaterialHeader>
  );
  return (
    <Screen header={isSearching ? <SearchHeader search={search} /> : header}>
      <ReaderList
        rows={document.rows}
        marks={marks}
        target={currentMatch ?? target}
        playback={playback}
      />
      <ScreenFooter>
        {Boolean(search.query) && <MatchNavigator search={search} />}
        {!isSearching && playback && (
          <PlayerBar
            playback={playback}
            onSeek={(positionSec) => setTarget(findRowAtTime(document.rows, positionSec))}
          />
        )}
        {!isSearching && !passageId && <NextStep entry={entry} />}
      </ScreenFooter>
      <ContentsSheet
        isVisible={isContentsVisible}
        entries={contents}
        onSelect={({ start, end }) => setTarget({ start, end })}
        onClose={() => setIsContentsVisible(false)}
      />
    </Screen>
  );
}

export function MaterialReader(props: MaterialReaderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useMaterialContent(props.entry.id);
  if (query.data) return <LoadedReader {...props} content={query.data} />;

  const header = <MaterialHeader entry={props.entry} />;
  if (isOnline || !query.error)
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  return (
    <ScrollScreen header={header}>
      <SnippetCard snippet={props.snippet} />
      <EmptyState
        title={t('materials.reader.offlineTitle')}
        message={t('materials.reader.offlineMessage')}
      />
    </ScrollScreen>
  );
}
