import type { ReactNode } from 'react';
import { useWindowDimensions, View, type TextStyle } from 'react-native';
import { layout } from '../../../components/layout';
import { Typography } from '../../../components/Typography';
import { sumBy } from '../../../lib/collections';
import { createThemedStyles } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { MarkedText } from './MarkedText';
import type { TableColumn, TableLine } from './readerRows.rules';
import type { TextMark } from './textMarks.rules';

const CHARACTER_WIDTH = 7;
/** Allows for words of wide letters. */
const EXTRA_CELL_WIDTH = 8;
const HORIZONTAL_PADDING = 2 * (SPACING.screen + SPACING.md);

interface TableLineViewProps {
  line: TableLine;
  offset: number;
  marks: TextMark[];
}

/** A table whose columns do not fit the screen shows each line's cells below one another. */
export function TableLineView({ line, offset, marks }: TableLineViewProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { cells, columns, hasHeader, lineIndex } = line;
  const getMinWidth = ({ wordLength }: TableColumn): number =>
    wordLength * CHARACTER_WIDTH * fontScale + EXTRA_CELL_WIDTH;
  const gapWidth = (columns.length - 1) * SPACING.sm;
  const isStacked = sumBy(columns, getMinWidth) + gapWidth > width - HORIZONTAL_PADDING;
  const isHeader = hasHeader && lineIndex === 0;
  // Each stacked line repeats the labels, so the header appears, by itself, only for a search match.
  if (isStacked && isHeader && marks.length === 0) return null;
  const isFirst = lineIndex <= (isStacked && hasHeader ? 1 : 0);
  const isLast = line.isLast || (isStacked && isHeader);

  function renderCell({ index }: TableColumn, style?: TextStyle): ReactNode {
    return (
      <MarkedText
        key={index}
        text={cells[index] ?? ''}
        offset={offset + sumBy(cells.slice(0, index), (cell) => cell.length + 1)}
        marks={marks}
        variant={isHeader ? 'captionStrong' : 'caption'}
        style={style}
      />
    );
  }

  function renderColumn(column: TableColumn): ReactNode {
    if (!isStacked)
      return renderCell(column, { width: getMinWidth(column), flexGrow: column.textLength });
    if (!cells[column.index]) return null;
    if (isHeader) return renderCell(column);
    return (
      <View key={column.index} style={layout.columns}>
        {column.label !== null && (
          <Typography variant="caption" color="textSecondary" style={styles.label}>
            {column.label}
          </Typography>
        )}
        {renderCell(column, layout.fill)}
      </View>
    );
  }

  return (
    <View
      style={[
        styles.line,
        isStacked && !isHeader ? layout.tightStack : layout.wrap,
        isHeader && styles.header,
        isFirst && styles.firstLine,
        isLast && styles.lastLine,
      ]}
    >
      {columns.map(renderColumn)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { backgroundColor: colors.surfaceMuted },
  firstLine: {
    marginTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  lastLine: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
  label: { width: '31%' },
}));
