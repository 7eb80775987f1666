import { isUsuallyCapitalized } from '../../../retrieval/englishFrequency';
import { createWordSet } from '../../../textMatching';
import type { Concept } from '../analysis/concepts';
import { isAdjective } from '../analysis/context';
import { EVENT_NOUNS, THEORY_NOUNS } from '../text/vocabulary';
import { isTechnicalTerm } from '../text/wordFrequency';
import { getHeadStem } from '../text/words';

const IDEA_NOUNS = createWordSet(
  THEORY_NOUNS,
  'approach bias effect heuristic model perspective rule view',
);
const PERSON_DESCRIPTION =
  /\bwas born\b|^(?:\S+ ){0,4}(?:[^\ss]+ who|\w{3,}(?<!ckl|ns|ss|rs)ist|author|general|king|lawyer|leader|official|philosopher|president|queen|senator|writer)\b|^(?:argued|believed|coined|developed|discovered|founded|invented|led|proposed|studied|wrote) (?!by|in|to)/i;

/** Only terms of one kind are offered together. */
export type TermKind =
  'year' | 'acronym' | 'event' | 'idea' | 'person' | 'name' | 'adjective' | 'noun';

export function classifyTerm({
  term,
  text,
  isProperName,
}: Pick<Concept, 'term' | 'text' | 'isProperName'>): TermKind {
  if (/^\d{4}s?$/.test(term)) return 'year';
  if (/^\p{Lu}[\p{Lu}\d/-]{1,5}s?$/u.test(term)) return 'acronym';
  const headStem = getHeadStem(term);
  const isTitleCase = /^\p{Lu}.* \p{Lu}/u.test(term);
  if (isTitleCase && EVENT_NOUNS.has(headStem)) return 'event';
  if (term.includes(' ') && IDEA_NOUNS.has(headStem)) return 'idea';
  const mayBeName =
    isTitleCase ||
    isProperName ||
    (/^\p{Lu}\p{Ll}+$/u.test(term) && isUsuallyCapitalized(term) && isTechnicalTerm(term));
  if (mayBeName && !term.includes(' of the ') && PERSON_DESCRIPTION.test(text)) return 'person';
  if (isProperName || (mayBeName && !isTitleCase)) return 'name';
  return isAdjective(term) ? 'adjective' : 'noun';
}
