import type { Passage } from '../../../studyEngine';
import type { ResolvedDate } from '../../../syllabusDates';
import type { Token } from '../tokens/token';

/** A line or a row up to this length is cited whole. */
export const MAX_LINE_SNIPPET_LENGTH = 120;

/** The day or days that a schedule row or a dated heading covers. */
export interface Period {
  first: ResolvedDate;
  last: ResolvedDate;
  time: string | null;
}

/** A heading, a paragraph, a list item, or a paragraph in a table cell. */
export interface Line {
  kind: 'heading' | 'text' | 'cell';
  text: string;
  tokens: Token[];
  /** The column header, or the line such as "Readings:" that introduces this one. */
  label: string;
  period: Period | null;
  /** True if `period` is printed above the line's own row or text. */
  isPeriodInherited: boolean;
  /** True if the line's row or heading has "TBA" or "finals week" in place of a date. */
  isDatePending: boolean;
  /** True if another cell of the row has words too, as a topic beside an assignment does. */
  sharesRow?: boolean;
  passage: Passage;
  /** For a cell, the verbatim text to cite. `text` may include other cells of the row. */
  snippet?: string;
}
