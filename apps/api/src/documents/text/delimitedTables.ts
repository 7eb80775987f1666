import { CsvError, parse } from 'csv-parse/sync';
import type { Block } from '../blocks';
import { hasDate, hasDateFragment, isOnlyDate } from './datePatterns';
import { removeListMarker } from './lineRules';
import { restoreMergedCells } from './tabbedTables';

/** In order of precedence, since the fields between tabs or semicolons can contain commas. */
const DELIMITERS = ['\t', ';', ','];
/** "Mon, Sep 14, 2026" has three fields unless it is quoted. */
const DATE_FIELD_COUNTS = [3, 2];
const DATE_WITH_COMMAS = /^(?:\p{L}+\.?, )?[^,]+(?:, \d{4})?$/u;
/** The rows follow a header and a few title lines. */
const MAX_FIRST_ROW_INDEX = 5;
const MAX_LABEL_LENGTH = 30;

/** Returns no records for text that is not CSV, such as prose with an unclosed quotation mark. */
function parseRecords(text: string, delimiter: string): string[][] {
  try {
    return parse(text, {
      delimiter,
      trim: delimiter !== '\t',
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
    });
  } catch (error) {
    if (error instanceof CsvError) return [];
    throw error;
  }
}

function isMajority<Value>(values: Value[], predicate: (value: Value) => boolean): boolean {
  return values.filter(predicate).length > values.length / 2;
}

function joinDateFields(fields: string[]): string[] {
  const cells: string[] = [];
  for (let index = 0; index < fields.length;) {
    const joinFields = (count: number): string => fields.slice(index, index + count).join(', ');
    const isDate = (text: string): boolean => DATE_WITH_COMMAS.test(text) && isOnlyDate(text);
    const fieldCount = DATE_FIELD_COUNTS.find((count) => isDate(joinFields(count))) ?? 1;
    cells.push(joinFields(fieldCount));
    index += fieldCount;
  }
  return cells;
}

/** False for "Quizzes: 9/14, 9/28" and "Due Monday, 9/14", whose date is part of a phrase. */
function isScheduleRow(fields: string[]): boolean {
  const cells = joinDateFields(fields);
  return cells.length > 1 && isOnlyDate(cells.find(hasDate) ?? '') && !cells.some(hasDateFragment);
}

function canBeHeader(fields: string[]): boolean {
  const labels = fields.filter(Boolean);
  return labels.length > 1 && labels.every((label) => label.length <= MAX_LABEL_LENGTH);
}

/** Returns null unless the rows fit their header or, without one, have equal lengths. */
function alignRecords(records: string[][]): string[][] | null {
  const [firstRecord = []] = records;
  if (isScheduleRow(firstRecord)) {
    const rows = records.map(joinDateFields);
    return new Set(rows.map((row) => row.length)).size === 1 ? rows : null;
  }
  const fitsHeader = (fields: string[]): boolean => fields.length <= firstRecord.length;
  const rows = records.map((fields) => (fitsHeader(fields) ? fields : joinDateFields(fields)));
  return rows.every(fitsHeader) ? restoreMergedCells(rows) : null;
}

/** Reads a schedule in CSV format, with any title lines above it. Returns null for other text. */
export function parseDelimitedSchedule(lines: string[]): Block[] | null {
  if (!lines.slice(0, MAX_FIRST_ROW_INDEX + 1).some(hasDate)) return null;
  const datedLines = lines.filter((line) => hasDate(line) && removeListMarker(line) === null);
  const delimiter = DELIMITERS.find((text) =>
    isMajority(datedLines, (line) => line.includes(text)),
  );
  if (!delimiter || lines.length < 2) return null;

  const records = parseRecords(lines.join('\n'), delimiter);
  const firstRowIndex = records.findIndex(isScheduleRow);
  if (firstRowIndex < 0 || !isMajority(records.slice(firstRowIndex), isScheduleRow)) return null;
  const titleCount = firstRowIndex - Number(canBeHeader(records[firstRowIndex - 1] ?? []));
  const rows = alignRecords(records.slice(titleCount));
  const titles = records.slice(0, titleCount).map((fields): Block => {
    const text = fields.filter(Boolean).join(`${delimiter} `);
    return { type: 'paragraph', text, boldTerms: [], location: null };
  });
  return rows && [...titles, { type: 'table', rows, location: null }];
}
