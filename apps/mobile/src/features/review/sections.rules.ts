import { groupBy } from '../../lib/collections';
import { getFlag, isDateDoubtful, type ReviewContext, type ReviewRow } from './review.rules';

const SECTION_NAMES = ['undated', 'changed', 'flagged', 'new', 'readings', 'removed'] as const;
type SectionName = (typeof SECTION_NAMES)[number];

export type ReviewEntry =
  | { type: 'undatedRow'; key: string; row: ReviewRow }
  | { type: 'header'; key: Exclude<SectionName, 'undated'>; rows: ReviewRow[] }
  | { type: 'readingsToggle'; key: string; rows: ReviewRow[] }
  | { type: 'row'; key: string; row: ReviewRow; isFirst: boolean; isLast: boolean };

function getSectionName(row: ReviewRow, context: ReviewContext): SectionName | null {
  if (row.change === 'unchanged') return null;
  if (row.change === 'removed') return 'removed';
  const flag = getFlag(row, context);
  if (flag === 'needs_date') return 'undated';
  if (row.change === 'changed') return 'changed';
  if (row.type === 'reading' && row.sourceTitle !== null) return 'readings';
  return isDateDoubtful(flag) ? 'flagged' : 'new';
}

/** A row stays in the section of its initial state, so that it does not jump when it is edited. */
export function buildReviewEntries(
  rows: ReviewRow[],
  initialRows: ReviewRow[],
  context: ReviewContext,
  areReadingsShown: boolean,
): ReviewEntry[] {
  const initialRowsById = new Map(initialRows.map((row) => [row.id, row]));
  const rowsBySection = groupBy(rows, (row) =>
    getSectionName(initialRowsById.get(row.id) ?? row, context),
  );

  return SECTION_NAMES.flatMap((name): ReviewEntry[] => {
    const sectionRows = rowsBySection.get(name);
    if (!sectionRows) return [];
    if (name === 'undated')
      return sectionRows.map((row) => ({ type: 'undatedRow', key: row.id, row }));

    const header: ReviewEntry = { type: 'header', key: name, rows: sectionRows };
    const rowEntries = sectionRows.map((row, index): ReviewEntry => ({
      type: 'row',
      key: row.id,
      row,
      isFirst: index === 0 && name !== 'readings',
      isLast: index === sectionRows.length - 1,
    }));
    if (name !== 'readings') return [header, ...rowEntries];
    return [
      header,
      { type: 'readingsToggle', key: 'readingsToggle', rows: sectionRows },
      ...(areReadingsShown ? rowEntries : []),
    ];
  });
}
