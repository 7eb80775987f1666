import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { layout } from '../../../components/layout';
import { findRowAtTime, type ReaderRow, type TextRange } from './readerRows.rules';
import { ReaderRowView } from './ReaderRowView';
import { hasOverlap, type TextMark } from './textMarks.rules';
import type { RecordingPlayback } from './usePlayback';

/** Keeps a few lines of context above the target. */
const TARGET_TOP_MARGIN = 90;

interface RowListProps {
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

export function RowList({ rows, marks, target, playback }: RowListProps): ReactNode {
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
