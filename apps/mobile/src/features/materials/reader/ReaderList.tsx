import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AnchoredList } from '../../../components/AnchoredList';
import { layout } from '../../../components/layout';
import { findRowAtTime, type ReaderRow, type TextRange } from './readerRows.rules';
import { ReaderRowView } from './ReaderRowView';
import { findAnchor, hasOverlap, type TextMark } from './textMarks.rules';
import type { RecordingPlayback } from './useRecordingPlayback';

interface ReaderListProps {
  rows: ReaderRow[];
  marks: TextMark[];
  /** The range to scroll to. */
  target: TextRange | undefined;
  playback: RecordingPlayback | null;
}

export function ReaderList({ rows, marks, target, playback }: ReaderListProps): ReactNode {
  const keyboardHeight = useKeyboardState((state) => state.height);
  const anchor = useMemo(() => target && findAnchor(rows, target), [rows, target]);
  const playingRow =
    playback && playback.state !== 'paused' && findRowAtTime(rows, playback.positionSec);
  return (
    <AnchoredList
      data={rows}
      anchor={anchor}
      keyExtractor={(row) => String(row.start)}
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
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.listContent}
    />
  );
}
