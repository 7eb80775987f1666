import { createWordSet } from '../../../textMatching';

export const FUNCTION_WORDS = createWordSet(`
  a about after all also an and any are as at be because been before being between both but by can
  could did do does each for from goes had has have how however i if in into is it its just may might
  more most much must no not of on one only or other our out over s says should so some such t than that
  the their them then there these they this those through to up very was we were what when where
  whether which while who why will with would you your
`);

/** Labels, in the singular, that annotate the material and never name a concept. */
export const ANNOTATION_LABELS = createWordSet(`
  adv disadv advice aside author caution code comment con conclusion corollary date demo description detail eg
  ex exception exercise explanation figure hint ie name nb objective overview pro ps q quote recap
  reminder review source summary title todo topic trick update warning
  aka caveat finding important moral optional other reality remark remember setup suggested
`);

/** A phrase that ends in one of these is about the discussion, whatever qualifies it. */
export const DISCOURSE_NOUNS = createWordSet(`
  answer definition example fact goal idea issue lesson news note purpose question reason result
  step stuff takeaway thing tip today way
  anything century everyone everything hint nothing someone something
`);

/** Nouns that are terms in some field ("work", "solution"), but far more often are not. */
export const VAGUE_NOUNS = createWordSet(`
  activity amount approach area aspect assumption background case category challenge change choice
  class concept condition consequence context data day default difference effect factor feature focus form
  formula general group image instance item key kind level list location lot meaning method
  month motivation number object observation option order outcome part people person picture place plan
  point problem process role rule scenario section situation solution stage story strategy subject
  assignment component element evidence experiment importance input methodology output piece
  introduction analogy claim implication insight interpretation intuition proof reference
  potential property research resource study symbol technique theme
  system table task term time total tradeoff type unit value version week word work year
`);

/** A heading that ends in one of these gives an aspect of a subject: "History of mining". */
export const ASPECT_NOUNS = createWordSet(`
  aftermath aim application aspect background challenge comparison connection context detail difficulty
  future history impact implementation implication importance insight limitation nature origin outcome
  overview prediction relevance role significance summary
`);

/** The bullets under one of these are points about a subject, and their labels are no terms. */
export const EVALUATION_NOUNS = createWordSet(`
  advantage application benefit challenge con disadvantage drawback guideline implication importance
  limitation pro reading recommendation relevance significance tip
`);

/** Words that select or count the noun after them, and so are no part of a term. */
export const SELECTING_WORDS = createWordSet(`
  above all another any both each either every few following former her his important its latter
  lot lots many more most much my next no only other our own previous same several so-called some such that
  their these this those using various very your one two three four five six seven eight nine ten
`);

/** Adjectives that open a few terms ("specific heat"), but far more often only judge a noun. */
export const VAGUE_MODIFIERS = createWordSet(`
  actual additional bad basic best better big biggest certain correct crucial different easiest easy
  entire famous final further given good great higher huge interesting key larger last little lower
  main major new nice obvious overall particular possible recent remaining resulting similar smaller
  specific typical usual whole worst
  bigger greatest largest old potential relevant significant
`);

/** "X is an important problem" is an opinion, and "X is an example of Y" defines neither. */
export const NON_DEFINING_WORDS = createWordSet(`
  bad best better big bit classic common critical crucial easy essential example excellent exception
  famous good great huge important interesting key little lot major nice only opposite perfect
  popular powerful pretty prime problem rather really reason same serious significant similar useful very
  continuation indication positive profound remaining
  bigger controversial different difficult helpful impossible neat necessary topic valid vital worst
`);

/** Labels that state one property of the subject above them: "Beta blockers", "Side effects: ...". */
export const PROPERTY_LABELS = new Set([
  ...createWordSet(`
    action advantage benefit cause con contraindication critique diagnosis disadvantage drawback effect
    formula function holding indication limitation location mechanism origin outcome pro purpose
    result risk role significance strength structure symptom treatment use weakness
    application characteristic complication component composition criticism element feature flaw goal
    importance phase prevention property sign stage step type
  `),
  'side effect',
  'risk factor',
  'adverse effect',
  'sign and symptom',
  'mechanism of action',
]);

/** Nouns that make a proper name a historical event, law or document: "Treaty of Ghent". */
export const EVENT_NOUNS = createWordSet(`
  accord act affair airlift amendment battle bill charter compromise conference convention crisis
  declaration doctrine edict massacre movement ordinance pact plan proclamation purchase rebellion
  reformation resolution resolve revolt treaty uprising
`);

/** Nouns that make a phrase the name of an idea: "central limit theorem". */
export const THEORY_NOUNS = createWordSet(
  'fallacy hypothesis law paradox principle syndrome theorem theory',
);

export const DEFINITION_LABELS = createWordSet('criterion def defn definition description meaning');

/** Plural nouns that announce a list worth memorizing: "Stages of grief". */
export const LIST_NOUNS = createWordSet(`
  advantages assumptions benefits branches categories causes characteristics classes components
  criteria determinants disadvantages effects elements factors features forms functions goals kinds
  layers levels limitations parts phases principles properties signs sources stages steps symptoms
  types
  applications agents approaches aspects complications conditions consequences dimensions domains methods modes
  pillars requirements roles rules strategies styles techniques theories uses
`);

/** Nouns, in the singular, that open a deliberate definition: "the tendency of ...". */
export const GENUS_NOUNS = createWordSet(`
  ability act amount belief capacity condition degree difference disease disorder distance doctrine
  extent force idea inability measure method notion number percentage period phenomenon practice
  principle probability process property proportion rate ratio set situation state study substance
  sum technique tendency theory view
`);

/** A table cell or a note that gives no meaning. */
export const EMPTY_ANSWERS = createWordSet(
  'ditto false n/a no none ok same tba tbd true unknown variable varies yes',
);

/** Verbs that open an instruction to the reader. */
export const INSTRUCTION_VERBS = createWordSet(`
  ask assume bring check click compare consider create define describe discuss do don’t don't draw explain
  figure find finish get give go identify imagine install know let let’s let's look make memorize
  notice please read recall redo remember review run see skip start submit summarize suppose take
  think try understand use visit watch write
`);
