import type { ContentSection } from '../../../api/generatedApi';
import { sumBy } from '../../../lib/collections';

const WORDS_PER_MINUTE = 200;
const LEADING_TERM = /^[^:.,]{1,40}:(?= )/;

export type KeyTerm = ContentSection['keyTerms'][number];

type RowContent =
  | { type: 'heading'; title: string; sectionNumber: number }
  | { type: 'points'; points: ContentSection['points'] }
  | { type: 'subheading'; name: 'keyTerms' | 'selfChecks' }
  | { type: 'keyTerm'; keyTerm: KeyTerm; isFirst: boolean; isLast: boolean }
  | { type: 'selfCheck'; question: string; answer: string };

/** One cell of a summary's or a guide's list. A whole section would be too tall to virtualize. */
export type ContentRow = RowContent & { id: string; index: number };

function splitSection(section: ContentSection, sectionIndex: number): RowContent[] {
  const { heading, points, keyTerms, selfChecks } = section;
  const rows: RowContent[] = [{ type: 'heading', title: heading, sectionNumber: sectionIndex + 1 }];
  if (points.length > 0) rows.push({ type: 'points', points });
  if (keyTerms.length > 0) rows.push({ type: 'subheading', name: 'keyTerms' });
  for (const [index, keyTerm] of keyTerms.entries()) {
    rows.push({
      type: 'keyTerm',
      keyTerm,
      isFirst: index === 0,
      isLast: index === keyTerms.length - 1,
    });
  }
  if (selfChecks.length > 0) rows.push({ type: 'subheading', name: 'selfChecks' });
  for (const { question, answer } of selfChecks) rows.push({ type: 'selfCheck', question, answer });
  return rows;
}

export function listContentRows(sections: ContentSection[]): ContentRow[] {
  return sections.flatMap(splitSection).map((row, index) => ({ ...row, id: String(index), index }));
}

/** Returns "Osmosis:" for "Osmosis: the diffusion of water", and "" for an ordinary sentence. */
export function getLeadingTerm(point: string): string {
  return LEADING_TERM.exec(point)?.[0] ?? '';
}

export function estimateReadingMinutes(sections: ContentSection[]): number {
  const texts = sections.flatMap(({ points, keyTerms, selfChecks }) => [
    ...points.map(({ text }) => text),
    ...keyTerms.flatMap(({ term, definition }) => [term, definition]),
    ...selfChecks.flatMap(({ question, answer }) => [question, answer]),
  ]);
  return Math.ceil(sumBy(texts, (text) => text.split(' ').length) / WORDS_PER_MINUTE);
}
