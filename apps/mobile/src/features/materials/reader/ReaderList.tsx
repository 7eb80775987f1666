import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Mutex } from 'async-mutex';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { layout } from '../../../components/layout';
import { TextButton } from '../../../components/TextButton';
import { findRowAtTime, type ReaderRow, type TextRange } from './readerRows.rules';
import { ReaderRowView } from './ReaderRowView';
import { hasOverlap, type TextMark } from './textMarks.rules';
import type { RecordingPlayback } from './usePlayback';

/** Keeps a few lines of context above the target. */
const TARGET_TOP_MARGIN = 90;
const CONTEXT_ROW_COUNT = 3;
const SECTION_ROW_COUNT = 20;

interface ReaderListProps {
  rows: ReaderRow[];
  marks: TextMark[];
  /** The range to scroll to. */
  target: TextRange | undefined;
  playback: RecordingPlayback | null;
}

async function scrollToRange(
  list: FlashListRef<ReaderRow>,
  rows: ReaderRow[],
  range: TextRange,
): Promise<void> {
  const index = rows.findIndex((row) => hasOverlap(row, range));
  const row = rows[index];
  if (!row) return;
  await list.scrollToIndex({ index, viewOffset: -TARGET_TOP_MARGIN });
  // A paragraph can be taller than the screen, and its height is known only once it is rendered.
  const rowHeight = list.getLayout(index)?.height ?? 0;
  const offsetInRow = (rowHeight * (range.start - row.start)) / (row.end - row.start);
  await list.scrollToIndex({ index, viewOffset: offsetInRow - TARGET_TOP_MARGIN });
}

function ScrollingRows({
  rows,
  marks,
  target,
  playback,
  children,
}: PropsWithChildren<ReaderListProps>): ReactNode {
  const listRef = useRef<FlashListRef<ReaderRow>>(null);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [scrollMutex] = useState(() => new Mutex());

  useEffect(() => {
    let isCurrent = true;
    // FlashList scrolls in several steps, and two scrolls at once would interleave theirs.
    void scrollMutex.runExclusive(async () => {
      if (isCurrent && isListLoaded && target && listRef.current)
        await scrollToRange(listRef.current, rows, target);
    });
    return () => {
      isCurrent = false;
    };
  }, [isListLoaded, rows, scrollMutex, target]);

  const positionSec = playback && playback.state !== 'paused' ? playback.positionSec : null;
  const playingRow = positionSec !== null && findRowAtTime(rows, positionSec);
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => String(row.start)}
      ListHeaderComponent={<>{children}</>}
      getItemType={(row) => row.content.type}
      renderItem={({ item: row }) => (
        <ReaderRowView
          row={row}
          marks={marks.filter((mark) => hasOverlap(mark, row))}
          isPlaying={row === playingRow}
          onPlay={(startSec) => playback?.playFrom(startSec)}
        />
      )}
      // Lets a match in the last lines scroll above the keyboard.
      ListFooterComponent={<View style={{ height: keyboardHeight }} />}
      onLoad={() => setIsListLoaded(true)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.listContent}
    />
  );
}

/**
 * FlashList estimates the heights of the rows that it skips, so a long jump misses its target. The
 * list therefore restarts a few rows before each target, with buttons that lead to the rows above.
 */
export function ReaderList({ rows, target, ...listProps }: ReaderListProps): ReactNode {
  const { t } = useTranslation();
  const [position, setPosition] = useState({ target, anchor: target });
  if (target !== position.target) setPosition({ target, anchor: target ?? position.anchor });

  const { anchor } = position;
  const anchorIndex = anchor ? rows.findIndex((row) => hasOverlap(row, anchor)) : 0;
  const contextIndex = Math.max(0, anchorIndex - CONTEXT_ROW_COUNT);
  const firstIndex = contextIndex - (contextIndex % SECTION_ROW_COUNT);
  const listedRows = useMemo(() => rows.slice(firstIndex), [rows, firstIndex]);
  return (
    <ScrollingRows key={firstIndex} {...listProps} rows={listedRows} target={anchor}>
      {firstIndex > 0 && (
        <View style={layout.rowBetween}>
          <TextButton
            label={t('materials.reader.showEarlier')}
            onPress={() => setPosition({ target, anchor: listedRows[0] })}
          />
          <TextButton
            label={t('materials.reader.goToStart')}
            onPress={() => setPosition({ target, anchor: undefined })}
          />
        </View>
      )}
    </ScrollingRows>
  );
}
