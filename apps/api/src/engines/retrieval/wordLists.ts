export function splitList(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Function words, without apostrophes. They are not indexed. */
export const STOP_WORDS = new Set(
  splitList(`
    a about also am an and any are arent as at be because been being but by can cannot cant could
    couldnt did didnt do does doesnt doing dont for from had has have having he her here hers him
    his how hows i if im in into is isnt it its ive just me might must my no nor not of on onto or
    our s shall she should shouldnt so some such than that thats the their them then there theres
    these they theyre this those to too upon very was wasnt we were werent what whats when whens
    where wheres which while who whom whos whose why will with wont would wouldnt you your youre
  `),
);

/** Each entry is a base form and the forms and abbreviations that the stemmer does not reduce to it. */
const IRREGULAR_FORMS = splitList(`
  1/one 2/two 3/three 4/four 5/five 6/six 7/seven 8/eight 9/nine 10/ten
  average/avg equation/eqn government/govt homework/hw/hws information/info
  instructor/professor/professors/prof/profs maximum/max prerequisite/prereq/prereqs
  reaction/rxn/rxns ta/tas/gsi temperature/temp
  first/1st second/2nd third/3rd fourth/4th fifth/5th
  arise/arose/arisen become/became begin/began/begun break/broke/broken bring/brought build/built
  buy/bought catch/caught choose/chose/chosen come/came draw/drew/drawn drive/drove/driven
  eat/ate/eaten fall/fell/fallen feel/felt fight/fought find/found flee/fled
  forbid/forbade/forbidden forget/forgot/forgotten freeze/froze/frozen get/got/gotten
  give/gave/given go/went/gone/goes grow/grew/grown hide/hid/hidden hold/held keep/kept
  know/knew/known lead/led lose/lost make/made mean/meant meet/met pay/paid rise/rose/risen run/ran
  say/said see/saw/seen seek/sought sell/sold send/sent shoot/shot show/shown sink/sank/sunk
  speak/spoke/spoken spend/spent stand/stood take/took/taken teach/taught tell/told think/thought
  understand/understood win/won write/wrote/written
  analysis/analyses axis/axes bacterium/bacteria child/children crisis/crises criterion/criteria
  foot/feet fungus/fungi gas/gases/gasses half/halves hypothesis/hypotheses index/indices
  man/men matrix/matrices mitochondrion/mitochondria mouse/mice nucleus/nuclei
  phenomenon/phenomena quiz/quizzes radius/radii stimulus/stimuli tooth/teeth vertex/vertices
  wife/wives woman/women
  big/bigger/biggest fast/faster/fastest great/greater/greatest high/higher/highest
  large/larger/largest long/longer/longest low/lower/lowest short/shorter/shortest
  slow/slower/slowest small/smaller/smallest strong/stronger/strongest weak/weaker/weakest
`);

export const BASE_FORMS = new Map(
  IRREGULAR_FORMS.flatMap((entry) => {
    const [baseForm = '', ...forms] = entry.split('/');
    return forms.map((form) => [form, baseForm]);
  }),
);
