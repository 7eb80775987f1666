import { splitList } from './wordLists';

/** Text-message spellings, which are replaced in every question. */
export const SHORTHAND = new Map(
  Object.entries({
    abt: 'about',
    b4: 'before',
    bc: 'because',
    btw: 'between',
    btwn: 'between',
    cuz: 'because',
    def: 'definition',
    defn: 'definition',
    dif: 'difference',
    diff: 'difference',
    pls: 'please',
    plz: 'please',
    ppl: 'people',
    u: 'you',
    ur: 'your',
    versus: 'vs',
    wat: 'what',
    wats: 'whats',
    teh: 'the',
  }),
);

/** Typos of these words are corrected before `QUESTION_FRAMES` apply. */
export const FRAME_WORDS = splitList(`
  what whats which where between called compare define definition describe difference different
  example examples explain happens meaning please
`);

/** Phrases that say how a question is asked, not what it is about. */
export const QUESTION_FRAMES = {
  request: /\b((tell|teach|remind) me|help me( understand| with)?|walk me through|go over)\b/,
  command: /\b(explain|describe|defined?|summari[sz]e|elaborate|clarify)\b|^(list|name)\b/,
  giveMe: /\bgive( me)?(?= (an?|some|the|more)\b)/,
  wish: /\bi (want|need) to know\b/,
  confusion: /\b(still )?(dont|do not) (get|understand|know)\b|\b(im|i am) confused\b/,
  style:
    /\bin (simple|simpler|plain|other|more) (terms|words|english|detail)\b|\blike im (five|5)\b/,
  source:
    /\b(in|from|according to) (the|my|our|this) (notes|slides|lectures?|readings?|textbook|book|syllabus|materials?|class|course)\b/,
  quotation:
    /\b(the|my|our) (notes|slides|syllabus|textbook|book|lecture) (says?|uses?|gives?|lists?)\b|\bsays? about\b/,
  naming:
    /\b(called|known as|(word|term|name) for|term (describes|means)|do \w+ call|stands? for|refers? to)\b/,
  definition: /\b(definition|meaning|summary|overview) (of|for)\b| (meaning|definition)$/,
  // The verb of "what does magma mean", not the noun of "what does the mean measure".
  meaning:
    /(?<=\bwhat (does|do|did) .+ )(?<!\bthe )mean(?=$| (that|by|when|in|to|if)\b)|\bmeant by\b/,
  comparison:
    /\b(differences? between|whats the difference|differ(ent|s)? from|compared? (and contrast|to|with)|vs)\b|^compare\b|\bdiffer(ent)?$/,
  answerType:
    /(?<=\b(what|which) )(kind|type|sort) of\b|(?<=\bhow )(many|much|come|long|often)\b|\bexamples?\b/,
  lightVerb: /\b((have|has) to do with|takes? place|happen(s|ed)?)\b|(?<=\bhow (does|do) .+ )work$/,
  filler:
    /\b(please|actually|even|exactly|basically|really|simply|again|more|else|another|stuff|things?|like|between)\b/,
  greeting: /^(hi|hey|hello|ok|okay|thanks|thank you|wait|um)\b|\b(thanks|thank you|lol)$/,
};

/** Words that narrow a question little, since a course's documents take them for granted. */
export const GENERIC_WORDS = splitList(`
  class course semester policy instructor teacher student mandatory required need
  according involve make get use put show
  main primary principal major key important purpose role function kind type way part
`);

/** The words of a group stand in for each other. */
export const SYNONYM_GROUPS = splitList(`
  instructor/teacher/dr/faculty
  homework/assignment/pset exam/test/midterm/prelim essay/paper
  worth/weight/percent/percentage/points/count textbook/book/text due/deadline
  attendance/absence/absent/miss/skip late/extension/overdue/slip
  cheating/plagiarism/dishonesty/integrity/misconduct room/location/classroom/hall
  mandatory/required/compulsory/need allowed/permitted/prohibited
  ai/chatgpt/llm/genai laptop/computer/device
  eq/equation/equilibrium gov/government intro/introduction min/minimum/minute std/standard
  advantage/benefit/pros/strength/upside disadvantage/downside/drawback/cons/weakness/limitation
  big/large/huge little/small/tiny fast/quick/rapid/speed middle/center/centre
  increase/rise/raise/grow decrease/fall/drop/reduce/decline begin/start end/finish/stop
  cause/reason/result/lead make/create/produce/form/generate change/alter/modify/shift/vary
  purpose/goal/aim/function/role/intended kind/type/category/sort part/component/element
  step/stage/phase main/primary/principal/major problem/issue/difficulty method/technique/approach
  show/demonstrate/illustrate/indicate discover/find/invent/propose/develop/introduce
  calculate/compute/formula/equation/estimate same/equal/identical bug/defect/fault error/mistake
  typical/usual/normal/common buy/purchase kill/die/death block/prevent/hinder/inhibit
  hole/opening/pore remove/delete/exclude/eliminate check/detect/verify/assess
`).map((group) => group.split('/'));
