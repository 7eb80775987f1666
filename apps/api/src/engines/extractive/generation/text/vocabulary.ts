import { createWordSet } from '../../../textMatching';

export const FUNCTION_WORDS = createWordSet(`
  a about after all also an and any are as at be because been before being between both but by can
  could did do does each for from goes had has have how however i if in into is it its just may
  might more most much must no not of on one only or other our out over s says should so some such t
  than that the their them then there these they this those through to up very was we were what when
  where whether which while who why will with would you your
`);

/** Labels, in the singular, that annotate the material and never name a concept. */
export const ANNOTATION_LABELS = createWordSet(`
  adv advice aka aside author caution caveat code comment con conclusion corollary date demo
  description detail disadv eg ex exception exercise explanation figure finding flashcard hint ie important
  intuition moral name nb objective optional other overview pro ps q quote reality recap remark
  remember reminder review setup source suggested summary title tldr todo topic trick update warning
`);

/** A phrase that ends in one of these is about the discussion, whatever qualifies it. */
export const DISCOURSE_NOUNS = createWordSet(`
  answer anything century definition everyone everything example fact goal hint idea issue lesson
  news note nothing purpose question reason result someone something step stuff takeaway thing tip
  today way
`);

/** Nouns that are terms in some field ("work", "solution"), but far more often are not. */
export const VAGUE_NOUNS = createWordSet(`
  activity amount analogy approach area aspect assignment assumption background byproduct case
  category challenge change choice claim class component concept condition consequence context data
  day default difference effect element evidence experiment factor feature focus form formula
  general group image implication importance input insight instance interpretation introduction
  intuition item key kind level list location lot meaning method methodology month motivation number
  object observation option order outcome output part people person picture piece place plan point
  potential problem process proof property reference research resource role rule scenario section
  situation solution stage story strategy study subject symbol system table task technique term
  theme time total tradeoff type unit value version week word work year
`);

/** A heading that ends in one of these gives an aspect of a subject: "History of mining". */
export const ASPECT_NOUNS = createWordSet(`
  aftermath aim application aspect background challenge comparison connection context detail
  difficulty future history impact implementation implication importance insight limitation nature
  origin outcome overview prediction relevance role significance summary
`);

/** The bullets under one of these are points about a subject, and their labels are no terms. */
export const EVALUATION_NOUNS = createWordSet(`
  advantage application benefit challenge con disadvantage drawback guideline implication importance
  limitation pro reading recommendation relevance significance takeaway tip
`);

/** Words that select or count the noun after them, and so are no part of a term. */
export const SELECTING_WORDS = createWordSet(`
  above all another any both each eight either every few five following former four her his
  important its latter lot lots many more most much my next nine no one only other our own previous
  same seven several six so-called some such ten that their these this those three two using various
  very your
`);

/** Adjectives that open a few terms ("specific heat"), but far more often only judge a noun. */
export const VAGUE_MODIFIERS = createWordSet(`
  actual additional bad basic best better big bigger biggest certain correct crucial different
  easiest easy entire famous final further given good great greatest higher huge interesting key
  larger largest last little lower main major new nice obvious old overall particular possible
  potential recent relevant remaining resulting significant similar smaller specific typical usual
  whole worst
`);

/** "X is an important problem" is an opinion, and "X is an example of Y" defines neither. */
export const NON_DEFINING_WORDS = createWordSet(`
  bad best better big bigger bit classic common continuation controversial critical crucial
  different difficult easy essential example excellent exception famous good great helpful huge
  important impossible indication interesting key little lot major neat necessary nice only opposite
  perfect popular positive powerful pretty prime problem profound rather really reason remaining
  same serious significant similar topic useful valid very vital worst
`);

/** Labels that state one property of the subject above them: "Beta blockers", "Side effects: ...". */
export const PROPERTY_LABELS = new Set([
  ...createWordSet(`
    action advantage application benefit cause characteristic complication component composition con
    contraindication criticism critique diagnosis disadvantage dosage dose drawback dx effect
    element etiology feature flaw formula function goal holding importance indication limitation
    location mechanism moa origin outcome pathophysiology phase prevention pro prognosis property
    purpose result risk role rule ruling sign significance stage step strength structure sx symptom
    treatment tx type use weakness
  `),
  'side effect',
  'risk factor',
  'adverse effect',
  'nursing consideration',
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
  advantages agents applications approaches aspects assumptions benefits branches categories causes
  characteristics classes complications components conditions consequences criteria determinants
  dimensions disadvantages domains effects elements factors features forms functions goals kinds
  layers levels limitations methods modes parts phases pillars principles properties requirements
  roles rules signs sources stages steps strategies styles symptoms techniques theories types uses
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
  ask assume bring check click compare consider create define describe discuss do don't don’t draw
  explain figure find finish get give go identify imagine install know let let's let’s look make
  memorize notice please read recall redo remember review run see skip start submit summarize
  suppose take think try understand use visit watch write
`);

export const PERSON_NOUNS = createWordSet(`
  author colleague director economist friend graduate guy historian man president professor scholar
  scientist student woman
`);
