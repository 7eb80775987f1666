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
import { compilePattern, hasMatch, type TaggedText } from '../text/tokenPattern';
import {
  ALIAS,
  APPOSITIVE,
  ASIDE_PHRASE,
  CALLED,
  CLAUSE_END,
  CLAUSE_START,
  DEFINING_COMPLEMENT,
  DEMONSTRATIVE,
  DESCRIBED_REFERENCE,
  DESCRIBING_VERB,
  EXPLAINING_LINK,
  IN_OPENING_CLAUSE,
  INFORMATIVE_VERB,
  IS_CALLED,
  NAME,
  NAMED_TERM,
  NAMING_SUBJECT,
  NON_COMMA,
  NON_VERB,
  PHRASE,
  POSSESSOR,
  PREDICATE,
  SUBJECT,
  THEORY,
  THEORY_NOUN,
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
  definedIn?: 'previousSentence' | 'nextSentence';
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
  `${SUBJECT} (${BE}|can be) ADV? (defined as | ${ARTICLE} ADJ? (term|name|word) (used|given)? (for|to describe|to refer to|to)) ${PHRASE}`,
  // Inertia refers to resistance to a change in motion.
  `${SUBJECT} ADV? (refers to (?! ANY{1,2} (?<! such) as) | refer to (?! ANY{1,15} as) | denotes | (?<= PROPN) stands for) ${PHRASE}`,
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
  `${NAMING_SUBJECT} (call|refer to) (?= ${ARTICLE}) (?= ${MODIFIED_NOUN}) (?<phrase> ANY{3,40}) (as|(?<! as|ADP) (?= ${ARTICLE})) ${NAME} $`,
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
      `(?<! a|an|any|ADV|ADJ|${HEAD_NOUN}) (?<term> ${THEORY})`,
    ],
    'nextSentence',
  ),
  ...defineRules('naming', [
    // Bodies keep moving because of a property called inertia.
    `((NOUN|BOLD|CLOSE|(?<! BOLD) COMMA|DASH) (?! also) ADV? ${CALLED}
      | (?<! (^|SCONJ|COMMA and) the? ${HEAD_NOUN} ${PARENTHESIS}?) (?! ${BE} also) ${IS_CALLED} | (what|that|which) (we|NOUN) call) ${NAME} ${PREDICATE}?`,
    // A body resists a change in motion, which is its inertia.
    `(?<= ANY{8}) COMMA which is its (?<term> ${TERM}) $`,
    // This tendency of a body to keep moving is called inertia.
    `^ ${DESCRIBED_REFERENCE} ${IS_CALLED} ${NAME}`,
    // Physicists call this tendency of a body to keep moving the inertia.
    `${NAMING_SUBJECT} call ${DESCRIBED_REFERENCE} (?<! ADP) (?= ${ARTICLE}) ${NAME} $`,
    // Bodies keep moving; this is called inertia.
    `^ (?<phrase> ANY{6,60}) (SEMICOLON|COMMA and|(?<= (if|when) ANY+) and) (this|that) ${IS_CALLED} ${NAME}`,
    // When a body keeps moving, we call it inertia.
    `^ (?<phrase> when ANY{4,40}?) COMMA? (we|NOUN) call (this|that|it) ${NAME} $`,
    // This is called an inert gas because it forms no compounds.
    `${DEMONSTRATIVE} ${IS_CALLED} ${NAME} because ${PHRASE}`,
    // The crash is a case of inelastic collision: when two bodies stick together.
    `(?<= of|in|using) (?= (ADJ|NOUN) NOUN COLON) (?<term> ${TERM}) COLON (?= when|${MODIFIED_NOUN}) ${PHRASE}`,
    // A body that keeps moving is said to have momentum.
    `(is|are) ADV? said to (be|have|support|exhibit) ${NAME} ($|with|if|when)`,
    // A collision is elastic if it conserves kinetic energy.
    `^ (a|an) ${NON_VERB}{1,6} is (called|said to be)? (?<term> ADJ) (if|iff)`,
    // We need the impulse, and that's the force multiplied by the time.
    `the (?<term> ${TERM}) COMMA? and that 's (?= how|${MODIFIED_NOUN}) ${PHRASE}`,
  ]),
];

const DESCRIPTION_RULES = defineRules('description', [
  // Inertia is the tendency of a body to keep moving.
  `${SUBJECT} ${POSSESSOR}? ${BE} ${DEFINING_COMPLEMENT} ${PHRASE}`,
  // What inertia means is that a body keeps moving.
  `^ what ${ARTICLE}? ${NAMED_TERM} (is|means|says|does|do) COMMA? is (that|it|they)? ${PHRASE}`,
  // Equilibrium means that the forces on a body cancel. But "high speed means ..." gives an effect.
  `(?! having|being|GERUND ANY means) ${SUBJECT} (?<! ANY GERUND | (high|low|large|small|equal|positive|negative) ANY{1,2}) ADV? means that? ${PHRASE}`,
  // The book is in equilibrium, which means that the forces on it cancel.
  `(?<= COLON | is|are|called|as) ${NAMED_TERM} COMMA (which means|meaning) that? ${PHRASE}`,
  // **Levers** and **pulleys** are machines that multiply a force.
  `^ (?= BOLD and BOLD are) (?<term> BOLD)`,
  `^ BOLD and (?<term> BOLD) are`,
  // Hooke stated his elastic law: extension is proportional to force.
  `(the|his|her|${CALLED}|^ (another|one) ANY{1,3} is) (?<term> ${THEORY} | (?<= as|called|is) ${TERM}) COLON ${PHRASE}`,
  // Use the sort function to order a list.
  `use the (?<term> ${TOOL}) (?= to VERB) ${PHRASE}`,
  // Resonance occurs when a force matches a natural frequency.
  `${SUBJECT} (COMMA ${NON_VERB}{1,9} COMMA)? ADV? ${DESCRIBING_VERB}`,
  // Bodies undergo free fall, in which only gravity acts on them.
  `(?<term> BOLD NOUN?) ${ALIAS}? ${EXPLAINING_LINK}`,
  // Cells have a **membrane** made up of lipids.
  `${ARTICLE} (ADJ COMMA?)? (?<term> BOLD) (?= that VERB | (made up|composed|consisting) of)`,
  // The tendency of a body to keep moving is its **inertia**.
  `^ (?= ${MODIFIED_NOUN}) (?<phrase> ANY{4,40}?) (is|are|was|were|COLON) (${ARTICLE}|its|their)? (?<term> BOLD) ${ALIAS}? ($|or)`,
  // Collisions can be **elastic**: no kinetic energy is lost.
  `(?<! ^|^ ANY) (?<term> BOLD) COLON (?= ANY{0,5} ${FINITE_VERB}) ${PHRASE}`,
]);

const ASIDE_RULES = defineRules('aside', [
  // Inertia, the tendency of a body to keep moving, depends on mass.
  `${SUBJECT} (COMMA|DASH) ${APPOSITIVE} (COMMA|DASH|(?= is about)) ADV? (${FINITE_VERB}|PAST|NOUN (?! ANY* (${FINITE_VERB}|PAST|CCONJ)))`,
  // Mass determines inertia, the tendency of a body to keep moving.
  `(?<= ${FINITE_VERB}|PAST) (?<! ${IN_OPENING_CLAUSE}) ${NON_COMMA}{0,20}?
    (?<term> (?! NOUN of) ${TERM}) ${ALIAS}? (COMMA|DASH|COLON) ${APPOSITIVE} (${CLAUSE_END} | DASH | (?= COMMA (and (VERB|PAST)|ADP ANY{1,3} $)))`,
  // In free fall, a motion driven by gravity alone, bodies feel no weight.
  `^ (ADP|GERUND) ${NAMED_TERM} COMMA (?= a|an) ${APPOSITIVE} COMMA`,
  // Inertia (the tendency of a body to keep moving) depends on mass.
  `(?<term> ${TERM}) OPEN ${APPOSITIVE} CLOSE`,
  // Mass determines inertia, which is the tendency of a body to keep moving.
  `(?<! of DET?|ADJ|${HEAD_NOUN}) ${NAMED_TERM} COMMA? which (is|are) (?! PAST|ADV|GERUND|ANY than|ADJ ADP|why) (?= when|${MODIFIED_NOUN})
    ${ASIDE_PHRASE}`,
  // Cranes use **pulleys**, or wheels that carry a rope.
  `(?<! ^) (?<term> BOLD) ${ALIAS}? (COMMA or | DASH (that is COMMA)? | (COMMA|COLON) (?= ${ARTICLE}|one of) | OPEN)
    (?! ADV | PAST | meaning | (?<= ${IN_OPENING_CLAUSE} COMMA | COLON | DASH) ((?! COMMA|that|which|who|to) ANY)* ${FINITE_VERB}) (?= ${MODIFIED_NOUN})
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

const MENTION_RULES = defineRules('mention', [`(?<term> BOLD) ${ALIAS}?`]);

const NAMING_WORD = 'call|calls|called|known|referred|refer|termed|dubbed|said|define|mean';

/** Each rule of a group needs one of the group's cues, which are much faster to look for. */
const RULE_GROUPS = [
  {
    rules: EXPLICIT_RULES,
    cue: `${NAMING_WORD}|defines|defined|defining|refers|denotes|stands|term|name|word|divided|ratio|product`,
  },
  {
    rules: NAMING_RULES,
    cue: `${NAMING_WORD}|${THEORY_NOUN}|talk|what|which is its|COLON|ADJ (if|iff)|that 's|(idea|concept|term|one|type|kind) is`,
  },
  { rules: DESCRIPTION_RULES, cue: 'ANY' },
  { rules: ASIDE_RULES, cue: 'COMMA|DASH|COLON|OPEN|which' },
  { rules: SUBJECT_RULES, cue: 'ANY' },
  { rules: MENTION_RULES, cue: 'BOLD' },
].map(({ rules, cue }) => ({ rules, cue: compilePattern(cue) }));

/** Returns the rules that may match `sentence`, strongest evidence first. */
export function selectRules(sentence: TaggedText): SentenceRule[] {
  return RULE_GROUPS.flatMap(({ rules, cue }) => (hasMatch(sentence, cue) ? rules : []));
}
