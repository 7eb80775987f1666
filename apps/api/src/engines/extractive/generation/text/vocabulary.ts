function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

export const FUNCTION_WORDS = createWordSet(`
  a about after all also an and any are as at be because been before being between both but by can
  could did do does each for from had has have how however i if in into is it its just may might
  more most much must no not of on one only or other our out over s should so some such t than that
  the their them then there these they this those through to up very was we were what when where
  whether which while who why will with would you your
`);

/** Nouns, in the singular, that name no concept unless another word qualifies them. */
export const GENERIC_NOUNS = createWordSet(`
  activity advice amount answer approach area aside aspect assumption author background case category
  caution challenge change choice class code comment concept conclusion consequence context corollary data
  date day default demo description detail difference effect eg ex example exception exercise
  explanation fact factor feature figure focus form formula general goal group hint idea ie image
  instance issue item key kind lesson level list location lot meaning method motivation name nb
  note number object objective observation option order outcome overview part people person picture
  place plan point problem process ps purpose q question quote reason recap reminder result review
  role rule scenario section situation solution source stage step story strategy stuff subject
  summary system table takeaway task term thing time tip title today todo topic total trick type
  unit update value version warning way word work year
`);

/** A phrase that ends in one of these is about the discussion, whatever qualifies it. */
export const DISCOURSE_NOUNS = createWordSet(`
  answer aspect definition example fact goal idea issue lesson news note purpose question reason result step
  stuff takeaway thing tip today way
`);

/** Words that select, count or judge the noun after them, and so are no part of a term. */
export const NON_TERM_MODIFIERS = createWordSet(`
  above actual additional all another any bad best better big biggest both certain different each
  correct crucial discuss easiest easy either famous very given higher huge larger lower recent smaller entire every few final following former further good great important
  interesting key last latter little main major many more most much my new next nice no obvious one
  only other our overall own particular possible previous remaining resulting same several similar
  so-called some specific such their this these those that typical usual various whole worst your
  his her its two three four five six seven eight nine ten
`);

/** "X is an important problem" is an opinion, and "X is an example of Y" defines neither. */
export const NON_DEFINING_WORDS = createWordSet(`
  bad best better big bit classic common critical crucial easy essential example excellent exception
  famous good great huge important interesting key little lot major nice only opposite perfect
  popular powerful pretty prime problem rather really reason same serious significant similar useful very
  continuation indication positive profound
`);

/** Labels that state one property of the subject above them: "Beta blockers", "Side effects: ...". */
export const PROPERTY_LABELS = new Set([
  ...createWordSet(`
    action advantage benefit cause con contraindication diagnosis disadvantage drawback effect
    formula function holding indication limitation location mechanism origin outcome pro purpose
    result risk role significance strength structure symptom treatment use weakness
  `),
  'side effect',
  'risk factor',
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

export const DEFINITION_LABELS = createWordSet(
  'criterion def defn definition description idea meaning',
);

/** Plural nouns that announce a list worth memorizing: "Stages of grief". */
export const LIST_NOUNS = createWordSet(`
  advantages assumptions benefits branches categories causes characteristics classes components
  criteria determinants disadvantages effects elements factors features forms functions goals kinds
  layers levels limitations parts phases principles properties signs sources stages steps symptoms
  types
`);

/** Verbs that open an instruction to the reader. */
export const INSTRUCTION_VERBS = createWordSet(`
  ask assume bring check click compare consider create define describe discuss do don’t don't draw explain
  figure find finish get give go identify imagine install know let let’s let's look make memorize
  notice please read recall redo remember review run see skip start submit summarize suppose take
  think try use visit watch write
`);
