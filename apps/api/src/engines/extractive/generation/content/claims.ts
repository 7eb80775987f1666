import { isProse, type Finding, type Line } from '../analysis/lines';
import type { MaterialStyle } from '../analysis/style';
import { isNounTerm, parseLabel } from '../analysis/terms';
import { classifyWording } from '../analysis/wording';
import { isSelfContained } from '../text/filters';
import { compilePattern, matchesPattern } from '../text/tokenPattern';
import { isEverydayTerm } from '../text/wordFrequency';
import { countWords, mentionsTerm } from '../text/words';
import { isGenericName } from '../topics/subjects';

const MIN_CLAIM_WORDS = { written: 6, spoken: 9 };
const MAX_DETAIL_COUNT = 2;

const ILLUSTRATION =
  /\b(?:i|you|your|we|our|this|these|for (?:example|instance)|suppose|imagine|also|another|important|interesting|then|to learn more)\b|^(?:whereas|one is)\b|\$\d|[“"].{40}|^\(|[\\|]/i;
/** "There are three kinds of rock." leaves its content to the sentences after it. */
const ANNOUNCEMENT =
  /^There (?:is|are) [^:]*$|\b(?:several|various|a number of|many) (?:\w+ )?(?:factors|kinds|reasons|types|ways)\b[^:]*$/;
/** In speech, a false start, a worked number or a pronoun ties a sentence to its moment. */
const SPOKEN_DETAIL =
  /[–—\d]|['’]s\b|\b(?:those|there|it|they|them|he|she|me|us|now|will|would|going|something|things?|(?:sort|kind) of|(?:of|in|to|at|on|do) that)\b/i;
/** A transcript or a converted file leaves a gap where a formula stood. */
const MISSING_SYMBOL = / [.,](?!\d)|\b(?:[Tt]he|of|times) (?:is|and)\b/;
const PAST_CLAUSE = compilePattern(
  '^ ((ADP|SCONJ) ANY{1,15} COMMA)? DET? ADJ? (NOUN|PROPN){1,3} ADV? PAST',
);

export interface Claim extends Finding {
  text: string;
}

export function isClause(text: string): boolean {
  if (MISSING_SYMBOL.test(text)) return false;
  return classifyWording(text) === 'clause' || matchesPattern(text, PAST_CLAUSE);
}

export function isGeneralClaim(text: string, line: Line, style: MaterialStyle): boolean {
  const isSpoken = style.isSpoken || line.isSpeakerNote;
  if (countWords(text) < MIN_CLAIM_WORDS[isSpoken ? 'spoken' : 'written']) return false;
  if (ILLUSTRATION.test(text) || ANNOUNCEMENT.test(text) || !isSelfContained(text)) return false;
  if (isSpoken) return !SPOKEN_DETAIL.test(text) && !isEverydayTerm(text) && isClause(text);
  if (isProse(line)) return true;
  // A nested bullet depends on the one above it, unless it repeats that one's subject.
  const isDependent = line.parent?.type === 'listItem' && !mentionsTerm(text, line.parent.text);
  return !isDependent && !line.entry && isClause(text);
}

/** Joins a bullet that only names a subject with the first bullets under it. */
function readOutlineEntry(line: Line): Claim | null {
  const subject =
    line.type === 'listItem' && line.children.length > 0 && parseLabel(line.text)?.term;
  if (!subject || isGenericName(subject) || !isNounTerm(subject)) return null;
  const details = line.children
    .slice(0, MAX_DETAIL_COUNT)
    .filter(({ text, entry }) => !entry && countWords(text) > 2 && isSelfContained(text))
    .map(({ text }) => text.replace(/\.$/, ''));
  return details.length > 0
    ? { text: `${subject}: ${details.join('; ')}`, source: line.source, line }
    : null;
}

/** Returns the statements of `line` that can be understood, and hold true, out of their context. */
export function findClaims(line: Line, style: MaterialStyle): Claim[] {
  if (line.type === 'heading') return [];
  const outlineEntry = readOutlineEntry(line);
  if (outlineEntry) return [outlineEntry];
  return line.sentences
    .filter(({ text }) => isGeneralClaim(text, line, style))
    .map((sentence) => ({ ...sentence, line }));
}
