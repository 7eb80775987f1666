import {
  FINITE_VERB,
  HEAD_NOUN,
  MODIFIED_NOUN,
  NOUN_PHRASE,
  PARENTHESIS,
  RELATIVE_WORD,
} from '../text/phrases';
import { compilePattern, hasMatch, tagText, type TaggedText } from '../text/tokenPattern';

/**
 * The grammar of the text that stands beside or under a term:
 * - remark: "such as basalt", "but not always"
 * - nounPhrase: "a rock that forms from lava", "when lava cools", "cooling without crystals"
 * - predicate: "forms from lava", "found near vents"
 * - clause: "lava cools too fast for crystals", which has a subject of its own
 * - fragment: "dark glass", "hard, black, sharp", or text in another language
 */
export type Wording = 'remark' | 'nounPhrase' | 'predicate' | 'clause' | 'fragment';

/** The start of a subordinate clause, which may have no marker: "the path a river takes". */
const SUBORDINATOR = `(${RELATIVE_WORD} | why | SCONJ | way (?! to|of) | (?<= ${HEAD_NOUN}) (DET|PRON))`;
/** A word that is no finite verb and opens no clause. */
const PHRASE_WORD = `(to (VERB|AUX)+ | ${PARENTHESIS} | (?! ${SUBORDINATOR}|${FINITE_VERB}|SEMICOLON|COLON|DASH|OPEN|SYM) ANY)`;
const RELATIVE_CLAUSE = `(${RELATIVE_WORD} ${PHRASE_WORD}{0,6} ${FINITE_VERB}{1,2} ${PHRASE_WORD}{0,12} (?<= ${HEAD_NOUN}|VERB))`;
/** Before a preposition, a past form is a participle: "rock formed by heat". */
const MAIN_VERB = `(
  (?<! to|CCONJ) (?! being|times) (AUX | VERB (?! $|COMMA|SEMICOLON|CCONJ|of|OPEN))
  | (?<= (${HEAD_NOUN}|PRON) ADV?) PAST (DET|NUM|PRON|that|${HEAD_NOUN})
)`;

/** The first pattern that matches applies. */
const WORDING_PATTERNS = (
  [
    [
      'remark',
      `^ (such as | for (example|instance) | as (for|in|with|DET|PRON) | so | but | and | or | now | also | then | because | due to | either
        | there | here | maybe | may be | sometimes | note | in particular | while | although | however | i | see)`,
    ],
    // A hedge or a denial is no more of a definition than a whole clause is.
    ['clause', `^ (could|may|might|must|should|would|can be|AUX (not|n't))`],
    [
      'clause',
      `^ (if | (when|to) ANY+ COMMA (PRON|${NOUN_PHRASE}) ${PHRASE_WORD}{0,10} ${MAIN_VERB})`,
    ],
    ['nounPhrase', '^ (when|where|whereby|how|whether|what|whoever)'],
    [
      'predicate',
      '^ ADV? (AUX | PAST (ADP|ADV|to) | (?! many|most|several) ADJ (ADP|to) | to VERB)',
    ],
    ['clause', `^ ${PHRASE_WORD}{1,30} ${RELATIVE_CLAUSE}? ${MAIN_VERB}`],
    ['nounPhrase', `^ (not? (?! resulting|including|according) GERUND ANY | ${MODIFIED_NOUN})`],
  ] as const
).map(([wording, source]) => ({ wording, pattern: compilePattern(source) }));

const OPENING_VERB = compilePattern('^ ADV? (VERB | NOUN (?= DET))');
/** "Holds back the water" describes a term. "Hold back the water" may be a command. */
const THIRD_PERSON_OPENING = /^(?:\w+ly |often )?\w+[^su]s /i;

/** The tagger would take a capitalized first word for a name. */
export function tagPhrase(text: string): TaggedText {
  return tagText(text.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase()));
}

export function classifyWording(text: string): Wording {
  return classifyTaggedWording(tagPhrase(text));
}

export function classifyTaggedWording(taggedText: TaggedText): Wording {
  if (THIRD_PERSON_OPENING.test(taggedText.text) && hasMatch(taggedText, OPENING_VERB))
    return 'predicate';
  return (
    WORDING_PATTERNS.find(({ pattern }) => hasMatch(taggedText, pattern))?.wording ?? 'fragment'
  );
}

/** A text without a subject of its own can only be about the term that it stands with. */
export function isDefiningWording(wording: Wording): boolean {
  return wording === 'nounPhrase' || wording === 'predicate';
}
