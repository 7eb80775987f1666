import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sumBy } from '../../../lib/collections';
import { createThemedStyles } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { MarkedText } from './MarkedText';
import type { TableLine } from './readerRows.rules';
import type { TextMark } from './textMarks.rules';

const CHARACTER_WIDTH = 7;
const CELL_SLACK = 12;

interface TableLineViewProps {
  line: TableLine;
  offset: number;
  marks: TextMark[];
}

/** The columns of a table that is wider than the screen wrap, at the same cell in every line. */
export function TableLineView({ line, offset, marks }: TableLineViewProps): ReactNode {
  const styles = useStyles();
  const { cells, columnWidths, isFirst, isLast } = line;
  return (
    <View style={[styles.line, isFirst && styles.firstLine, isLast && styles.lastLine]}>
      {columnWidths.map(
        (width, index) =>
          width > 0 && (
            <MarkedText
              key={index}
              text={cells[index] ?? ''}
              offset={offset + sumBy(cells.slice(0, index), (cell) => cell.length + 1)}
              marks={marks}
              variant={isFirst ? 'captionStrong' : 'caption'}
              style={{ width: width * CHARACTER_WIDTH + CELL_SLACK, flexGrow: width }}
            />
          ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstLine: {
    marginTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  lastLine: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
}));
