// Fragments of token patterns. `compilePattern` describes the syntax.

export const ARTICLE = '(a|an|the)';
export const BE = "(is|are|was|were|'s)";
export const HEAD_NOUN = '(NOUN|PROPN|BOLD)';
export const FINITE_VERB = '(AUX|VERB)';
export const RELATIVE_WORD = '(that|which|who|whom|whose|where|when|whereby|what|how|whether)';
export const PARENTHESIS = '(OPEN ((?!CLOSE) ANY){1,25} CLOSE)';

/** A noun with its modifiers: "operant conditioning", "Boyle's law", "photosystem II". */
const BASE_TERM = `(
  (ADV (?= ADJ|PAST))? (ADJ|(?! called|termed) PAST|(?<! by) GERUND (?! PROPN)|POSSESSIVE){0,3}
  ((${HEAD_NOUN}) (${HEAD_NOUN}|ADJ|GERUND){0,2})?
  (${HEAD_NOUN} | GERUND (?! DET|ADJ|${HEAD_NOUN}) | (?<= ADJ) (constant|potential|variable|good|current))
  ((a|b|c|i|ii|NUM) (?= COMMA|OPEN|$))?
)`;
export const TERM = `(${BASE_TERM} (of the? (${BASE_TERM}|NUM))?)`;

export const NOUN_PHRASE = `(
  (DET|its|their|our|your|his|her)? (ADV|ADJ|PAST|GERUND|POSSESSIVE|NUM|${HEAD_NOUN}|(ADJ|PAST) (COMMA|CCONJ)){0,6}
  (${HEAD_NOUN}|one|something|someone|somebody|anything|anyone)
)`;

/** A noun phrase up to the word that opens its modifier, with no main verb in between. */
export const MODIFIED_NOUN = `(
  ${NOUN_PHRASE} (CCONJ ${NOUN_PHRASE})? (ADP|to|${RELATIVE_WORD}|ADV? (PAST|GERUND)|ADJ ADP|${ARTICLE}|we|you)
)`;
