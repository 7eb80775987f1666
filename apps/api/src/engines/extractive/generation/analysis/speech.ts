import { PERSON_NOUNS } from '../text/vocabulary';
import { getStems } from '../text/words';
import type { Definition } from './definition';
import { classifyWording } from './wording';

const MAX_STATEMENT_LENGTH = 250;
const OPENING_WORD_COUNT = 4;
const RESTART = /[—–]|--| - /;
const ANECDOTE = /\b(?:we(?! call)|our|he|she|example|(?:was|were) called|one is called)\b/i;
/** "... That's called creep." refers to the rest of the same definition. */
const NAMING_CLAUSE =
  /(?:\. | and (?=this|that))[^.]*\b(?:call(?:ed)?|known as|refer(?:red)? to)\b[^.]*\.?$/;

const UNREADABLE_PATTERNS = Object.values({
  pointsAtBoard: /\b(?:this|these|those|(?<!^)there(?!['’]s| is| are))\b/i,
  pointsAtExample: /\b(?:in|of|at|to|for|from|on|by|whatever|\w+ing) that\b(?!['’]s)|helps? us/i,
  placeholder:
    /^what (?:it|happens|we|\w+ do)\b|^(?:the (?:only )?one|the thing|things like|a (?:lot|bunch) of|ones|when it) /,
  severalSentences: /\. \p{Lu}.*\. \p{Lu}/u,
  omittedWord: /(?:^| )[,.=]/,
  filler:
    /\b(?:stuff|(?:the|is|are) sort of|and so on|et cetera|a lot of different|different kinds|in a sense|we all)\b|^(?:basically|just|you know) /i,
});

/** A lecturer introduces guests and colleagues in the words of a definition. */
function introducesPerson({ term, text }: Definition): boolean {
  const openingStems = getStems(text).slice(0, OPENING_WORD_COUNT);
  return /^\p{Lu}/u.test(term) && openingStems.some((stem) => PERSON_NOUNS.has(stem));
}

/** In speech, "is" and "means" more often start a remark: "is close to", "means we can stop". */
function isRemark({ text, form, evidence }: Definition): boolean {
  if (form === 'statement' || evidence === 'explicit' || evidence === 'naming') return false;
  return classifyWording(text) !== 'nounPhrase' && !/^(?:an?|the|\w+s|\w+ed) /i.test(text);
}

/** False for speech that makes sense only to someone in the room. */
export function isReadableSpeech(definition: Definition): boolean {
  const { text, form } = definition;
  if (form === 'statement' && (text.length > MAX_STATEMENT_LENGTH || ANECDOTE.test(text)))
    return false;
  if (RESTART.test(text)) return false;
  const meaning = text.replace(NAMING_CLAUSE, '');
  return (
    !UNREADABLE_PATTERNS.some((pattern) => pattern.test(meaning)) &&
    !introducesPerson(definition) &&
    !isRemark(definition)
  );
}
