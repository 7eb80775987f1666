// Fragments of the token patterns in sentenceRules.ts.
import {
  ARTICLE,
  BE,
  FINITE_VERB,
  HEAD_NOUN,
  MODIFIED_NOUN,
  NOUN_PHRASE,
  PARENTHESIS,
  RELATIVE_WORD,
  TERM,
} from '../text/phrases';

export const CALLED = '(called|termed|dubbed|(known|referred to) (?! also) ADV? as)';
export const IS_CALLED = `((${BE}|became|can be|(has|have)? (come|came) to be) ADV{0,2} (${CALLED}|what (we|NOUN) call))`;
export const NON_VERB = `((?! ${FINITE_VERB}|COMMA) ANY)`;
export const NON_COMMA = '((?! COMMA|DASH) ANY)';
export const DEMONSTRATIVE = '(this|these|that|those|it|they|them|such)';

const OPENING_PHRASE = `((ADP|ADV|GERUND|PAST|like|unlike) ${NON_VERB}{0,9} COMMA (for (example|instance) COMMA)?)`;
export const CLAUSE_START = `(^ ${OPENING_PHRASE}? | ^ (SCONJ|PAST) ANY{3,25}? COMMA | COMMA (and|but) | (?<! ^) (while|whereas) | SEMICOLON | OPEN because
  | ^ ((?! example) ANY){1,4} COLON)`;
export const CLAUSE_END = `(?= COLON? $ | SEMICOLON | COMMA (while|whereas|(?<! not (only|just) ANY+) but|yet|so (?! that)|just as)
  | (?<! COMMA ANY{1,2}) COMMA and (although|so|then|every | (PRON|this|${NOUN_PHRASE}) ADV? (${FINITE_VERB}|PAST)) | (COMMA|and) (it|that|they) ('s|'re) | and this (is|VERB))`;
export const PHRASE = `(?<phrase> ANY{2,70}?) ${CLAUSE_END}`;

/** ", also called X," or "or X" or "(ABC)" */
export const ALIAS = `(
  (COMMA|OPEN)? (or ADV? | ADV{1,2} ${CALLED} | aka | (?<= OPEN) ((?= PROPN CLOSE) | (singular|plural) (SYM|COLON|COMMA)?))
  ${ARTICLE}? (?<alias> ${TERM}) (?! PAST ADP) (CLOSE|COMMA)?
)`;
export const NAMED_TERM = `(?<term> ${TERM}) ${ALIAS}? ${PARENTHESIS}?`;
const CONTRAST = '(COMMA ((in|by) contrast | however | on the other hand | in turn) COMMA)';
export const SUBJECT = `${CLAUSE_START} (${ARTICLE}|his|her)? (term|word|(concept|process) of)? ${NAMED_TERM} ${CONTRAST}?`;
/** After "called", any last word is the name, even one that the tagger takes for a verb. */
export const NAME = `(
  (${ARTICLE}|its|their|your)? ((?<= the) (POSSESSIVE | ADJ 's))?
  (?<term> ${TERM} ((PAST|VERB|ADJ) $ | and NOUN $)? | ADJ? (ADJ|VERB|PAST) (?= $|COMMA|OPEN)) ${ALIAS}?
)`;
export const NAMING_SUBJECT = `^ ${OPENING_PHRASE}? (we|i|he|she|they|${NOUN_PHRASE}) (AUX|ADV){0,2}`;

/** A noun phrase in which any verb is a participle or belongs to a relative clause. */
export const APPOSITIVE = `(
  (that is COMMA | which ${BE} | or (?= the))? (?= ${MODIFIED_NOUN}) (?= ${ARTICLE} | (?<= COLON) NOUN of | ANY{2,3} (PAST by|who))
  (?<phrase>
    ((?! ${FINITE_VERB}|PAST|DASH|COMMA CCONJ) ANY | to VERB | PAST (?= ADV? (ADP|to)) | (?<= DET|of) PAST){2,30}?
    ((${RELATIVE_WORD}|it) ((?! DASH|COMMA (has|have|is|are)) ANY){2,50}?)?
  )
)`;
/** The fallback definition, for a sentence that cannot stand alone. */
export const PREDICATE = `((COMMA|OPEN) (which (?! ${BE} (?! PAST)|PRON|DET|COMMA) | (?= GERUND)) (?<predicate> ANY{4,70}?) ${CLAUSE_END})`;
/** "This tendency of a body to keep moving" is complete without the sentence that it refers to. */
export const DESCRIBED_REFERENCE = `(?<phrase> this (?! type|kind) (?= ${MODIFIED_NOUN}) ${NON_COMMA}{6,20}?)`;
export const THEORY_NOUN = '(law|principle|theorem|rule|theory|hypothesis)';
export const THEORY = `((ADJ|POSSESSIVE|${HEAD_NOUN}){1,3} ${THEORY_NOUN})`;
export const TOOL = '((?! ADJ) ANY (function|method|command|keyword|operator))';
export const DESCRIBING_VERB = `(
  (occurs|occur|happens|happen|arises|arise|exists|exist|results|result) (when|if|where)
  | (?<= BOLD | which | (ADJ|POSSESSIVE|ADP|${HEAD_NOUN}) ${HEAD_NOUN}) that? (states|says|holds|posits|asserts|proposes|predicts) that
  | describes|describe|represents|involves|involve|measures|indicate|expresses|comprises|encompasses|(consists|consist) of|(rests|relies) on|focuses on|(seeks|aims) to
  | (${BE}|can be) (described|characterized|thought of) as
  | ${BE} (used (for|to) | (made up|composed) of | responsible for|caused by|concerned with|focused on|characterized by|equal to|given by)
)`;

/** A phrase that ends where the main clause resumes. */
export const ASIDE_PHRASE = `(?<phrase> ((?! OPEN|CLOSE|DASH) ANY | ${PARENTHESIS}){4,45}?)
  (${CLAUSE_END} | (?<! ADJ) (?= DASH | CLOSE | COMMA ADV? (${FINITE_VERB}|PAST (?! by|in|with))))`;
/** Verbs that tell of a term's history or standing, or that hedge. */
const INCIDENTAL_VERB = `(
  also | may | might | could | would | should | will | must | do | does | did | cannot | ANY (not|n't|also)
  | (has|have|had) (ADV|since)? (been|had|become|developed|received) | applies (?! when|if) | remains | remain | seems | seem | continues | continue | varies | vary
  | (${BE}|can be) ADV? (influenced|developed|proposed|observed|born|limited|compared|studied|shown|discussed|illustrated|seen|said)
  | ${BE} ADV{0,2} (ADJ than|GERUND)
)`;
/** A main verb that can say what its subject is or does. The past tense only suits a name. */
export const INFORMATIVE_VERB = `((?! ADV? ${INCIDENTAL_VERB}) ((?<= PROPN|BOLD|NUM|CLOSE) | (?! ADV? (was|were|PAST))) ADV? (${FINITE_VERB}|PAST))`;
export const EXPLAINING_LINK =
  '(COMMA? ((in|by|during|through) which (?! case) | wherein | whereby))';
/** "The period of a pendulum is the ..." defines the period. */
export const POSSESSOR = `((?<= BOLD ${PARENTHESIS}?) of ${NON_VERB}{1,7} | of (a|an) ${NON_VERB}{1,7} (?= is the))`;
const PLAIN_ADVERB = '((?! how|when|where) ADV)';
const PASSIVE_OR_QUANTITY = `(PAST (?! COMMA (ADJ|PAST)* NOUN) | GERUND | much | NUM (?! in|that|who|where|whose))`;
/** Consumes an adverb after "is", and requires a definition to follow. */
export const DEFINING_COMPLEMENT = `${PLAIN_ADVERB}? (?! ${PLAIN_ADVERB}|${PASSIVE_OR_QUANTITY})
  (?= one|what|how|when|where|those|${MODIFIED_NOUN}|${NOUN_PHRASE} (minus|plus|times))`;
/** The start of a sentence up to a word before its main clause. */
export const IN_OPENING_CLAUSE = `^ (SCONJ|ADP|GERUND|PAST|to|even) ${NON_COMMA}* (COMMA which ${NON_COMMA}*)?`;
