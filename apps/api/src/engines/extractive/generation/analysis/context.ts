import { compilePattern, matchesPattern } from '../text/tokenPattern';
import { VAGUE_NOUNS } from '../text/vocabulary';
import { isEverydayTerm, isTechnicalTerm } from '../text/wordFrequency';
import { countWords, getHeadStem, mentionsTerm } from '../text/words';
import type { Line } from './lines';
import { isNounTerm, isVagueTerm, parseLabel } from './terms';
import type { Wording } from './wording';

const MAX_SUBJECT_WORDS = 5;
const ADJECTIVE = compilePattern('^ ADV? (ADJ|PAST) $');
/** For technical adjectives that the tagger does not know. */
const ADJECTIVE_FORM = /^(?:uni|bi|multi|non|inter|intra)\S+(?:ate|ar|al)$/i;

export function isAdjective(term: string): boolean {
  return ADJECTIVE_FORM.test(term) || matchesPattern(term.toLowerCase(), ADJECTIVE);
}

/** Returns the term of the bullet or heading that `line` is under, passing over vague ones such as "Types". */
export function findSubject({ parent }: Line): string | undefined {
  if (!parent) return undefined;
  const label = parent.type === 'heading' ? parent.entry?.text : parent.entry?.label;
  const term = parseLabel(label ?? parent.text)?.term;
  if (parent.text === '' || (term && isVagueTerm(term))) return findSubject(parent);
  return term && countWords(term) <= MAX_SUBJECT_WORDS && isNounTerm(term) ? term : undefined;
}

function isAmbiguous(term: string, wording: Wording): boolean {
  if (isAdjective(term) || (countWords(term) === 1 && isEverydayTerm(term))) return true;
  if (wording === 'nounPhrase' || isTechnicalTerm(term)) return false;
  return countWords(term) === 1 || VAGUE_NOUNS.has(getHeadStem(term));
}

/** "Chemical" and "Local factors" mean little without the subject that they are under, "Weathering". */
export function findContext(term: string, wording: Wording, line: Line): string | undefined {
  const subject = isAmbiguous(term, wording) ? findSubject(line) : undefined;
  return subject && !mentionsTerm(subject, term) ? subject : undefined;
}
