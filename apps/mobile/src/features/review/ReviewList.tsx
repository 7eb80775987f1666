import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { ListGroupCell } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollFrame } from '../../components/ScrollFrame';
import { SectionHeader } from '../../components/SectionHeader';
import { Toggle } from '../../components/Toggle';
import { useServices } from '../../services/ServicesContext';
import { useClock } from '../../store/ClockContext';
import { SPACING } from '../../theme/tokens';
import {
  createBlankRow,
  setRowsChecked,
  suggestDueDate,
  type ReviewContext,
  type ReviewRow,
} from './review.rules';
import { ReviewRowView } from './ReviewRowView';
import { RowEditorSheet } from './RowEditorSheet';
import { buildReviewEntries, type ReviewEntry } from './sections.rules';
import { UndatedRowCard } from './UndatedRowCard';

const FIXED_SCROLL_POSITION = { disabled: true };

interface ReviewListProps {
  header: ReactElement;
  rows: ReviewRow[];
  initialRows: ReviewRow[];
  context: ReviewContext;
  onChange: (rows: ReviewRow[]) => void;
}

export function ReviewList({
  header,
  rows,
  initialRows,
  context,
  onChange,
}: ReviewListProps): ReactNode {
  const { t } = useTranslation();
  const { createId, DateTimePicker } = useServices();
  const { today } = useClock();
  const [areReadingsShown, setAreReadingsShown] = useState(false);
  const [editedRow, setEditedRow] = useState<ReviewRow | null>(null);
  const [datePickerRow, setDatePickerRow] = useState<ReviewRow | null>(null);
  const isRevision = initialRows.some((row) => row.change !== 'new');
  const onlyClass = context.classes.length === 1 ? context.classes[0] : undefined;

  function saveRow(savedRow: ReviewRow): void {
    const isListed = rows.some(({ id }) => id === savedRow.id);
    onChange(
      isListed ? rows.map((row) => (row.id === savedRow.id ? savedRow : row)) : [...rows, savedRow],
    );
  }

  function checkRows(targetRows: ReviewRow[], isChecked: boolean): void {
    onChange(setRowsChecked(rows, targetRows, isChecked));
  }

  function selectDate(dueDate: string): void {
    if (datePickerRow) saveRow({ ...datePickerRow, dueDate });
    setDatePickerRow(null);
  }

  function renderEntry(entry: ReviewEntry): ReactElement {
    if (entry.type === 'undatedRow' || entry.type === 'row') {
      const { row } = entry;
      const rowProps = {
        row,
        context,
        onCheck: (isChecked: boolean) => checkRows([row], isChecked),
        onEdit: () => setEditedRow(row),
      };
      if (entry.type === 'undatedRow')
        return <UndatedRowCard {...rowProps} onPickDate={() => setDatePickerRow(row)} />;
      return (
        <ListGroupCell isFirst={entry.isFirst} isLast={entry.isLast}>
          <ReviewRowView {...rowProps} />
        </ListGroupCell>
      );
    }

    const isAnyChecked = entry.rows.some((row) => row.isChecked);
    const toggleRows = (): void => checkRows(entry.rows, !isAnyChecked);
    if (entry.type === 'header') {
      const hasAction = entry.key !== 'readings' && entry.rows.length > 1;
      return (
        <View style={styles.section}>
          <SectionHeader
            title={t(
              `review.sections.${entry.key === 'new' && !isRevision ? 'deadlines' : entry.key}`,
            )}
            action={
              hasAction
                ? {
                    label: t(isAnyChecked ? 'review.uncheckAll' : 'review.checkAll'),
                    onPress: toggleRows,
                  }
                : undefined
            }
          />
        </View>
      );
    }

    const title = t('review.includeReadings', { count: entry.rows.length });
    return (
      <ListGroupCell isFirst isLast={!areReadingsShown}>
        <ListRow
          title={title}
          subtitle={t(areReadingsShown ? 'review.hideReadings' : 'review.showReadings')}
          leading={<IconTile icon={BookOpen} />}
          trailingControl={<Toggle label={title} isOn={isAnyChecked} onChange={toggleRows} />}
          onPress={() => setAreReadingsShown(!areReadingsShown)}
        />
      </ListGroupCell>
    );
  }

  const addButton = onlyClass && (
    <Button
      variant="secondary"
      icon={Plus}
      label={t('review.addRow')}
      onPress={() => setEditedRow(createBlankRow(createId(), onlyClass.id))}
      style={styles.addButton}
    />
  );

  return (
    <>
      <ScrollFrame>
        {(scrollProps) => (
          <FlashList
            {...scrollProps}
            data={buildReviewEntries(rows, initialRows, context, areReadingsShown)}
            renderItem={({ item }) => renderEntry(item)}
            keyExtractor={(entry) => entry.key}
            getItemType={(entry) => entry.type}
            maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
            contentContainerStyle={layout.listContent}
            ListHeaderComponent={header}
            ListFooterComponent={addButton}
          />
        )}
      </ScrollFrame>
      <RowEditorSheet
        row={editedRow}
        context={context}
        onSave={saveRow}
        onClose={() => setEditedRow(null)}
      />
      <DateTimePicker
        isVisible={datePickerRow !== null}
        title={datePickerRow?.title ?? ''}
        mode="date"
        value={datePickerRow ? suggestDueDate(datePickerRow, context, today) : today}
        onSelect={selectDate}
        onCancel={() => setDatePickerRow(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  addButton: { marginTop: SPACING.lg },
});
