import { createItemName } from '../mentions/itemName';
import type { Line } from '../schedule/line';
import { hasKind, isOneOf, isTitleWord, type Token } from '../tokens/token';
import { CONJUNCTIONS, VALUE_WORDS } from '../vocabulary/words';

/** A title with the date, time and weight that a list gives it. */
export interface ListEntry {
  title: Token[];
  values: Token[];
  /** The line that has the title. */
  line: Line;
  /** The lines that have nothing but values of this entry. */
  valueLines: Line[];
}

export const MAX_TITLE_TOKEN_COUNT = 14;
export const FIELD_SEPARATORS = new Set([',', ';', '|', '\t']);

export function hasItemCue({ values }: ListEntry): boolean {
  return hasKind(values, 'due', 'percent', 'points');
}

export function isConventionalName(title: Token[]): boolean {
  return title.at(-1)?.kind === 'noun' && createItemName(title).isConventional;
}

export function isValue(token: Token): boolean {
  return hasKind([token], 'date', 'undated', 'time', 'weekday', 'percent', 'points', 'due');
}

export function hasDay(tokens: Token[]): boolean {
  return hasKind(tokens, 'date', 'undated');
}

/** True for "Sep 14", "5%" and "Due date: Sep 14 at 5 pm". */
export function isValueLine({ tokens }: Line): boolean {
  return !tokens.some(isTitleWord);
}

/** Returns the runs of words between the values, without the punctuation and "at" around them. */
export function findTitles(tokens: Token[]): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (isValue(token)) runs.push([]);
    else runs.at(-1)?.push(token);
  }
  const isEdge = (token: Token): boolean =>
    token.kind !== 'punctuation' && !isOneOf(token, VALUE_WORDS, CONJUNCTIONS);
  return runs
    .filter((run) => run.some(isTitleWord))
    .map((run) => run.slice(run.findIndex(isEdge), run.findLastIndex(isEdge) + 1));
}
