import {
  ARTICLE,
  BE,
  FINITE_VERB,
  HEAD_NOUN,
  MODIFIED_NOUN,
  NOUN_PHRASE,
  PARENTHESIS,
  TERM,
} from '../text/phrases';
import { compilePattern } from '../text/tokenPattern';
import {
  ALIAS,
  APPOSITIVE,
  ASIDE_PHRASE,
  CALLED,
  CLAUSE_END,
  CLAUSE_START,
  DEMONSTRATIVE,
  DESCRIBED_REFERENCE,
  DESCRIBING_VERB,
  EXPLAINING_LINK,
  IS_CALLED,
  NAME,
  NAMED_TERM,
  NAMING_SUBJECT,
  NON_COMMA,
  NON_VERB,
  PHRASE,
  PREDICATE,
  SUBJECT,
  INFORMATIVE_VERB,
  THEORY,
  TOOL,
} from './clausePatterns';
import type { Evidence } from './definition';

/**
 * A pattern captures `term`, and may capture `alias`. If it captures no `phrase`, the definition is
 * the whole sentence.
 */
export interface SentenceRule {
  pattern: RegExp;
  evidence: Evidence;
  /** Set if the sentence only gives the name, and its neighbor gives the meaning. */
  definedIn?: 'previousSentence' | 'nextSentence' | 'continuation';
}

function defineRules(
  evidence: Evidence,
  sources: string[],
  definedIn?: SentenceRule['definedIn'],
): SentenceRule[] {
  return sources.map((source) => ({ pattern: compilePattern(source), evidence, definedIn }));
}

const EXPLICIT_RULES = defineRules('explicit', [
  // Inertia is defined as resistance to a change in motion.
  `${SUBJECT} (${BE}|can be) ADV? (defined as | ${ARTICLE} ADJ? (term|name|word) (used|given)? (for|to describe|to)) ${PHRASE}`,
  // Inertia refers to resistance to a change in motion.
  `${SUBJECT} ADV? (refers to | refer to (?! ANY{1,15} as) | denotes | stands for) ${PHRASE}`,
  // The word inert means unable to move.
  `^ the (term|word) (?<term> ADJ|${TERM}) ADV? means ${PHRASE}`,
  // The density of the sample is its mass divided by its volume.
  `^ the (?<term> ADJ? NOUN{1,2}) of ${ARTICLE} ADJ? NOUN is (?= ANY{2,8} divided by | the (ratio|product) of) ${PHRASE}`,
  // Physicists use the term inertia to describe resistance to a change in motion.
  `(use|uses|used|coined) the (term|word) ${NAME} to (describe|mean|refer to) ${PHRASE}`,
  // We define inertia as resistance to a change in motion.
  `(define|defines|defined|defining) ${NAME} (as | COMMA (?= ${ARTICLE})) ${PHRASE}`,
  // By inertia, we mean resistance to a change in motion.
  `(^ by|about|say) ${NAME} COMMA? (we|they|i) mean ${PHRASE}`,
  // Resistance to a change in motion is called inertia.
  `${CLAUSE_START} (?= ${MODIFIED_NOUN}|what|${NOUN_PHRASE} VERB ADP)
    (?<phrase> ((?! COMMA (and|but) DET|SEMICOLON|COLON) ANY){3,60}?) (?<! that|which|this|it|and|what) COMMA?
    (${IS_CALLED} | ${BE} defined as (?= ${ARTICLE}? BOLD)) ${NAME}`,
  // A collision that conserves kinetic energy is said to be elastic.
  `^ (?= ${MODIFIED_NOUN}) (?<phrase> ${NON_COMMA}{5,30}?) ${BE} ADV? said to be ${NAME} $`,
  // Physicists call a push that acts on a body a force.
  `${NAMING_SUBJECT} (call|refer to) (?= ${ARTICLE}) (?= ${MODIFIED_NOUN}) (?<phrase> ANY{3,40}) (as|(?<! as) (?= ${ARTICLE})) ${NAME} $`,
]);

const NAMING_RULES = [
  ...defineRules(
    'naming',
    [
      // This tendency is called inertia.
      `^ ((${NOUN_PHRASE} of)? ${DEMONSTRATIVE}|the resulting) ${NON_VERB}{0,6} (?! ${BE} also) ${IS_CALLED} ${NAME}`,
      // Physicists call this tendency inertia.
      `${NAMING_SUBJECT} (call|calls|called|refer to) ${DEMONSTRATIVE}
        (${NON_COMMA}{0,9}? (as|(?<! ADP) (?= ${ARTICLE}|BOLD)) | things | NOUN (?= ADJ))?
        ${NAME} (of the NOUN)? ($|COMMA)`,
    ],
    'previousSentence',
  ),
  ...defineRules(
    'naming',
    [
      // The next idea is called inertia. That's the tendency of a body to keep moving.
      `(${CALLED}|define|talk about|(idea|concept|term|one|type|kind) is) ${NAME} ($|COMMA)`,
      // What is inertia? It's the tendency of a body to keep moving.
      `what (ADV? ${BE} | do (i|we) mean by) ${NAME} ($|PUNCT|COMMA|SCONJ|ADV)`,
      // That gives us the first law. It says that bodies keep moving.
      `(?<term> ${THEORY})`,
    ],
    'nextSentence',
  ),
  ...defineRules('naming', [
    // Bodies keep moving because of a property called inertia.
    `((NOUN|BOLD|CLOSE|(?<! BOLD) COMMA|DASH) (?! also) ADV? ${CALLED}
      | (?<! (^|SCONJ|COMMA and) the? ${HEAD_NOUN} ${PARENTHESIS}?) (?! ${BE} also) ${IS_CALLED} | what (we|NOUN) call) ${NAME} ${PREDICATE}?`,
    // This tendency of a body to keep moving is called inertia.
    `^ ${DESCRIBED_REFERENCE} ${IS_CALLED} ${NAME}`,
    // Physicists call this tendency of a body to keep moving the inertia.
    `${NAMING_SUBJECT} call ${DESCRIBED_REFERENCE} (?<! ADP) (?= ${ARTICLE}) ${NAME} $`,
    // Bodies keep moving; this is called inertia.
    `^ (?<phrase> ANY{6,60}) (SEMICOLON|COMMA and|(?<= (if|when) ANY+) and) (this|that) ${IS_CALLED} ${NAME}`,
    // When a body keeps moving, that's called inertia.
    `^ (?<phrase> when ANY{5,40}?) COMMA? ((this|that) ${IS_CALLED} | we call (this|that|it)) ${NAME}`,
    // This is called an inert gas because it forms no compounds.
    `${DEMONSTRATIVE} ${IS_CALLED} ${NAME} because ${PHRASE}`,
    // The crash is a case of inelastic collision: when two bodies stick together.
    `(?<= of|in|using) (?= (ADJ|NOUN) NOUN COLON) (?<term> ${TERM}) COLON (?= when|${MODIFIED_NOUN}) ${PHRASE}`,
    // A body that keeps moving is said to have momentum.
    `(is|are) ADV? said to (be|have|support|exhibit) ${NAME} ($|with|if|when)`,
    // Bodies that keep their shape are classified as solids.
    `^ (?= ${MODIFIED_NOUN}) ANY{4,40} (is|are) (considered|classified as) (?! ADJ $) ${NAME} $`,
    // A collision is elastic if it conserves kinetic energy.
    `^ (a|an) ${NON_VERB}{1,6} is (called|said to be)? (?<term> ADJ) (if|iff)`,
    // A body resists any change in its motion, which is its inertia.
    `COMMA which ${BE} (?= its|their) ${NAME} $`,
    // We need the impulse, and that's the force multiplied by the time.
    `the (?<term> ${TERM}) COMMA? and that 's (?= how|${MODIFIED_NOUN}) ${PHRASE}`,
  ]),
];

const DESCRIPTION_RULES = defineRules('description', [
  // Inertia is the tendency of a body to keep moving.
  `${SUBJECT} ((?<= BOLD) of ${NON_VERB}{1,5})? ${BE} ((?! how|when|where) ADV)? (?! PAST (?! COMMA? (ADJ|PAST)* NOUN)|(?! how|when|where) ADV|GERUND|much|NUM (?! in|that|who|where|whose))
    (?= one|what|how|when|where|those|${MODIFIED_NOUN}|${NOUN_PHRASE} (minus|plus|times)) ${PHRASE}`,
  // The inertia, that's the tendency of a body to keep moving.
  `^ ${ARTICLE}? ${NAMED_TERM} COMMA (it|that|this) ('s|is) (?= when|${MODIFIED_NOUN}) ${PHRASE}`,
  // What inertia means is that a body keeps moving.
  `^ what ${ARTICLE}? ${NAMED_TERM} (is|means|says|does|do) COMMA? is (that|it|they)? ${PHRASE}`,
  // The period of a pendulum is the time that one swing takes.
  `^ the (?<term> ADJ? NOUN{1,2}) of (a|an) ${NON_VERB}{1,3} is (?= the) ${MODIFIED_NOUN}`,
  // In an **elastic** collision, no kinetic energy is lost.
  `^ in (a|an) (?<term> BOLD) NOUN (COMMA|OPEN)`,
  // Equilibrium means that the forces on a body cancel.
  `(?! having|being|GERUND ANY means) ${SUBJECT} (?<! ANY GERUND) ADV? means that? ${PHRASE}`,
  // The book is in equilibrium, which means that the forces on it cancel.
  `(?<= COLON | is|are|called|as) ${NAMED_TERM} COMMA (which means|meaning) that? ${PHRASE}`,
  // Levers, which turn on a pivot
  `^ ${NAMED_TERM} COMMA which ${BE}? (?<phrase> ${NON_COMMA}{3,25}) $`,
  // **Levers** and **pulleys** are machines that multiply a force.
  `^ (?= BOLD and BOLD are) (?<term> BOLD)`,
  `^ BOLD and (?<term> BOLD) are`,
  // Hooke stated his elastic law: extension is proportional to force.
  `(the|his|her|${CALLED}|^ (another|one) ANY{1,3} is) (?<term> ${THEORY} | (?<= as|called|is) ${TERM}) COLON ${PHRASE}`,
  // The idea behind inertia is that bodies keep moving.
  `the ADJ? (idea|concept|principle) (behind|of) ${NAME} (is that|COLON) ${PHRASE}`,
  // Use the sort function to order a list.
  `use the (?<term> ${TOOL}) (?= to VERB) ${PHRASE}`,
  // Resonance occurs when a force matches a natural frequency.
  `${SUBJECT} (COMMA ${NON_VERB}{1,9} COMMA)? ADV? ${DESCRIBING_VERB}`,
  // Bodies undergo free fall, in which only gravity acts on them.
  `(?<term> BOLD NOUN?) ${ALIAS}? ${EXPLAINING_LINK}`,
  // Cells have a **membrane** made up of lipids.
  `${ARTICLE} (ADJ COMMA?)? (?<term> BOLD) (?= that VERB | (made up|composed|consisting) of)`,
  // Newton proposed the first law, which states that bodies keep moving.
  `(?<term> ${TERM}) COMMA which ${DESCRIBING_VERB}`,
  // The tendency of a body to keep moving is its **inertia**.
  `^ (?= ${MODIFIED_NOUN}) (?<phrase> ANY{4,40}?) (is|are|was|were|COLON) (${ARTICLE}|its|their)? (?<term> BOLD) ${ALIAS}? ($|or)`,
  // Collisions can be **elastic**: no kinetic energy is lost.
  `(?<! ^|^ ANY) (?<term> BOLD) COLON (?= ANY{0,5} ${FINITE_VERB}) ${PHRASE}`,
]);

const ASIDE_RULES = defineRules('aside', [
  // Inertia, the tendency of a body to keep moving, depends on mass.
  `${SUBJECT} (COMMA|DASH) ${APPOSITIVE} (COMMA|DASH|(?= is about)) ADV? (${FINITE_VERB}|PAST|NOUN (?! ANY* (${FINITE_VERB}|PAST|CCONJ)))`,
  // Mass determines inertia, the tendency of a body to keep moving.
  `(?<= ${FINITE_VERB}|PAST) (?<! ^ (SCONJ|ADP|GERUND|PAST|to|even) ${NON_COMMA}*) ${NON_COMMA}{0,20}?
    (?<term> (?! NOUN of) ${TERM}) ${ALIAS}? (COMMA|DASH|COLON) ${APPOSITIVE} (${CLAUSE_END} | DASH | (?= COMMA (and (VERB|PAST)|ADP ANY{1,3} $)))`,
  // Inertia (the tendency of a body to keep moving) depends on mass.
  `(?<term> ${TERM}) OPEN ${APPOSITIVE} CLOSE`,
  // Mass determines inertia, which is the tendency of a body to keep moving.
  `(?<! of DET?|ADJ|${HEAD_NOUN}) ${NAMED_TERM} COMMA? which (is|are) (?! PAST|ADV|GERUND|ANY than|ADJ ADP|why) (?= when|${MODIFIED_NOUN})
    ${ASIDE_PHRASE}`,
  // Cranes use **pulleys**, or wheels that carry a rope.
  `(?<! ^) (?<term> BOLD) ${ALIAS}? (COMMA or | DASH (that is COMMA)? | (COMMA|COLON) (?= ${ARTICLE}|one of) | OPEN)
    (?! ADV | PAST | ${NOUN_PHRASE} (ADP ${NOUN_PHRASE})* ${FINITE_VERB}) (?= ${MODIFIED_NOUN})
    ${ASIDE_PHRASE}`,
  // Bodies undergo free fall, in which only gravity acts on them.
  `(?<! (a|an|ADJ|${HEAD_NOUN})) ${NAMED_TERM} (?= COMMA) ${EXPLAINING_LINK}`,
]);

const SUBJECT_RULES = defineRules('subject', [
  // Friction is a contact force.
  `${SUBJECT} ${BE} (?= ${ARTICLE}) ${PHRASE}`,
  // Friction slows a sliding body.
  `(?! COMMA and) ${SUBJECT} ((?<= BOLD) (in|of) ${NOUN_PHRASE})? ${INFORMATIVE_VERB}`,
  // In free fall, only gravity acts on a body.
  `(^|COMMA) (in|under|during|with|according to|when using) ${ARTICLE}? ${NAMED_TERM} (COMMA|(?<= COMMA))`,
  // The city passed the Zoning Act, which limited the height of buildings.
  `${NAMED_TERM} (in PROPN? NUM)? (?= (COMMA|OPEN) (which (?! had)|stating)) ${PREDICATE}`,
]);

const MENTION_RULES = defineRules('mention', [
  // A body gains speed, or **accelerates**.
  `(?<= (COMMA or|DASH|OPEN|${BE}|as|call|considered|named|renamed|titled|form|forms|producing|(example|examples) of|(correspond|corresponds) to)
    ${ARTICLE}?) (?<term> BOLD) ${ALIAS}? ($|CLOSE|COMMA|DASH|because)`,
  // Cranes use **pulleys** that redirect a rope.
  `(?<term> BOLD) ${ALIAS}? ${PARENTHESIS}? NOUN? (that|who|DASH|COLON|COMMA (with|meaning|where|who|which (?! we)|because))`,
  // His **pulley system**, built of oak, lifts a ton.
  `((?<! (ADP|when) DET? ADJ*) | (?<= ^ DET? ANY (of|with) DET?)) (?<term> BOLD) ${ALIAS}? NOUN? (of ${NOUN_PHRASE})?
    (such as ((?! ${FINITE_VERB}) ANY){1,9} | COMMA ((?! COMMA) ANY){1,9} COMMA)? ${INFORMATIVE_VERB}`,
]);

export const SENTENCE_RULES: SentenceRule[] = [
  ...EXPLICIT_RULES,
  ...NAMING_RULES,
  ...DESCRIPTION_RULES,
  ...ASIDE_RULES,
  ...SUBJECT_RULES,
  ...MENTION_RULES,
  // Cranes lift loads with **pulleys**. These wheels carry a rope.
  ...defineRules('mention', ['(?<term> BOLD) NOUN? $'], 'continuation'),
];
