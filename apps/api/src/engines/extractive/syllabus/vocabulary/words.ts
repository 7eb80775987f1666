import { createWordSet } from '../../../textMatching';

export const CARDINALS = 'one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
export const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(
  ' ',
);
export const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x'.split(' ');

/** Words that qualify an item's noun, as in "take-home exam". */
export const MODIFIERS = createWordSet(
  ...ORDINALS,
  `1st 2nd 3rd 4th 5th 6th 7th 8th 9th short long medium mini major brief term research group
  team individual student class in-class take-home takehome online oral written writing reading
  programming coding computer design capstone comprehensive cumulative unit chapter module
  weekly hour hourly lecture laboratory middle mid-semester midsemester semester end-of-term
  annotated rough revised full preliminary initial formal case policy position reaction map
  syllabus required optional mandatory regular evening vocabulary grammar listening practical`,
);

export const DETERMINERS = createWordSet('the this your their a an each every all both any our my');
export const DEFINITE_DETERMINERS = createWordSet('the this your');
export const INDEFINITE_DETERMINERS = createWordSet('a an any');
export const CONJUNCTIONS = createWordSet('and & + / ,');
export const SUBTITLE_SEPARATORS = createWordSet(': - – —');
export const RANGE_CONNECTORS = createWordSet('- – — -- to through thru until till');
export const DEADLINE_PREPOSITIONS = createWordSet('by before');
export const PLACE_PREPOSITIONS = createWordSet('via through in on to at by before');
export const DATE_PREPOSITIONS = createWordSet('on by before (');

/** Prepositions that link the parts of a title, as in "outline for the term paper". */
export const TITLE_PREPOSITIONS = createWordSet('of for on about');

export const MODAL_VERBS = createWordSet('will shall must should may can cannot would');

/** Words that make a line a sentence, as opposed to a schedule entry. */
export const PROSE_WORDS = createWordSet(
  MODAL_VERBS,
  `is are was were be been has have had do does you we they it there that which who whose when if what
  how why you'll we'll you’ll we’ll please`,
);

/** Words that only accompany a date, a time or a weight. */
export const VALUE_WORDS = createWordSet('on at by before date time weight worth');
export const TIME_ZONES = createWordSet(
  'et est edt ct cst cdt mst mdt pt pst pdt gmt utc bst cet cest aest aedt ist',
);

/** Words that end a title. */
export const FUNCTION_WORDS = createWordSet(
  TIME_ZONES,
  DETERMINERS,
  TITLE_PREPOSITIONS,
  PROSE_WORDS,
  ...CARDINALS,
  `and or but as at by in to from with without during after before since until than into via per
  no not also then now today tonight tomorrow these those its his her me us only other another
  next worth count counts counting account accounts contribute contributes constitutes plus take
  reminder note following last electronically bring complete finish write through throughout
  either toward towards tentative best lowest`,
);

/** Before a noun: the item does not exist, or is not the graded one. */
export const NEGATIONS = createWordSet(
  `no not late missed miss make-up makeup practice sample mock past previous old pop unannounced
  surprise conflict alternate alternative deferred supplementary placement nothing`,
);

/** Class sessions that are about an item. */
export const SESSION_WORDS = createWordSet(
  `review reviews prep preparation workshop workshops overview intro introduction recap feedback
  debrief help q&a solution solutions work brainstorming planning editing preview`,
);

/** In a list of deadlines, an entry with one of these words is an event of the calendar. */
export const MEETING_WORDS = createWordSet(
  'class classes lecture day week hours event guest trip semester term time meeting',
);

/** Before a noun: the line refers to the item, as in "review for Exam 1". */
export const REFERRING_PREFIXES = createWordSet(
  SESSION_WORDS,
  `study studying prepare preparing discuss discussing discussion start starting begin continue
  working assign introduce introducing return distribute receive out over since after before
  until covers covering cover including includes like unlike about regarding through towards from
  except between during grade grading choose plan brainstorm drafting revising revision read see
  at toward conflict conflicts`,
);

/** After a noun or before a date: the item is handed out or back, which is not a deadline. */
export const RELEASE_WORDS = createWordSet(
  `out assigned distributed posted release released available open opens begin begins starts
  returned back graded introduced announced discussed issued launched cancelled canceled updated
  opened originally`,
);

/** After a noun: the line refers to the item, as in "Exam 1 review". */
export const REFERRING_SUFFIXES = createWordSet(
  SESSION_WORDS,
  `session sessions week weeks break recess grade grades score scores results policy policies
  instructions guidelines prompt rubric study questions tips skills strategies conferences
  conference practice make-up makeup retake material materials format accommodations workday
  info information writing ideas guidance guide manual`,
);

/** Dated lines with these words concern enrollment or the calendar, not course work. */
export const ADMINISTRATIVE_WORDS = createWordSet(
  `add drop withdraw withdrawal registration register enrollment tuition fee fees refund payment
  accommodation accommodations absence absences holiday holidays break recess vacation
  thanksgiving graduation census regrade incomplete conflict conflicts request requests notify
  inform contact reschedule appeal appeals petition`,
);

/** An entry that starts with one of these words is empty or names no item. */
export const PLACEHOLDER_WORDS = createWordSet('none nothing no n/a last all');

/** An entry that starts with one of these words prepares a class, and nothing is handed in. */
export const PREPARATION_VERBS = createWordSet(
  'bring follow meet attend install download skim think come look check browse view buy just',
);

/** Between an event and a date: the date is for something that the student does beforehand. */
export const INSTRUCTION_WORDS = createWordSet('you me us if please know');

/** Before a date: it is where an exam's material ends. */
export const COVERAGE_WORDS = createWordSet('covering covers cover material');

/** Before "TBA": what is unknown is not the date. */
export const DETAIL_WORDS = createWordSet('location room place time topic topics format details');

/** A heading or a label with one of these words is part of an item's description. */
export const FIELD_WORDS = createWordSet(
  'count length style format component instructions rubric criteria description purpose details',
);

/** Before "of the essay": the form in which it is handed in, which is not part of its title. */
export const FORM_WORDS = createWordSet('version copy copies pdf printout');

/** With a number, these words qualify an item, as in "Unit 2 Exam". */
export const SECTION_WORDS = createWordSet('chapter chapters ch chap unit module lesson block');

export const HYPOTHESIS_WORDS = createWordSet('if suppose');
export const SAME_DAY_WORDS = createWordSet('today tonight');

const COURSE_SITES = createWordSet(
  'canvas blackboard moodle gradescope brightspace d2l sakai turnitin dropbox github lms email',
);

/** Words that name no item on their own. */
export const GENERIC_WORDS = createWordSet(
  COURSE_SITES,
  `date dates day days time times item items work important key tentative schedule total course
  grade grades grading weight weighting value overall class topic topics week official original
  new what's what’s everything points varies various ongoing location`,
);

/** A percentage in a sentence with one of these words is not a weight. */
export const PENALTY_WORDS = createWordSet(
  'late penalty penalized deducted deduction docked lose reduced below above least minimum bonus if',
);

/** Directly before a percentage: it is a score to reach, not a weight. */
export const COMPARISON_WORDS = createWordSet('over under than');

/** Words that may precede the date of a schedule entry, as in "Class 4: Sep 9". */
export const ENTRY_LABELS = createWordSet(
  `week wk class lecture lec session meeting day date dates unit module lesson seminar part of
  sent`,
);

export const RECURRENCE_WORDS = createWordSet('every each weekly');
export const IRREGULARITY_WORDS = createWordSet('some occasional occasionally sometimes several');
export const ALTERNATION_WORDS = createWordSet('other alternate alternating biweekly');

/** A period after these words does not end a sentence. */
export const ABBREVIATIONS = createWordSet(
  'ch chs chap chaps chp sec pp pg pgs no vol ed eds dr prof mr mrs ms st vs al approx rm pts',
);

export const SERIES_START_WORDS = createWordSet('starting beginning begins starts from');
export const SERIES_END_WORDS = createWordSet('through until ending');
export const EXCEPTION_WORDS = createWordSet('except excluding');

/** Beside a percentage: it is the weight of each item of a group. */
export const PER_ITEM_WORDS = createWordSet('each apiece per x × @ x2 x3 x4 x5');

/** Families of which a course has a few items, each of which needs a date. */
export const SINGLE_ITEM_FAMILIES = createWordSet(
  'exam midterm final paper essay project portfolio',
);

export const READING_WORDS = createWordSet(
  'read readings chapter chapters ch chs chap section sections sec p pp page pages problems watch listen',
);

/** After "test" or "final": the phrase is a topic, as in "test of independence". */
export const TOPIC_LINKS = createWordSet('of for and &');

/** After a singular name: several items are dated, as in "exam dates" or "and the second". */
export const ENUMERATION_WORDS = createWordSet('dates second another other');

/** With a number, these words continue a name, as in "Project Phase 2". */
export const PART_WORDS = createWordSet('part phase step stage entry');

/** These words continue a name, as in "paper topic". */
export const STAGE_WORDS = createWordSet('topic plan pitch thesis signup sign-up');

export const SCHEDULING_WORDS = createWordSet('held given scheduled place tentatively set');
export const BREAK_WORDS = createWordSet('break holiday recess vacation thanksgiving');

/** Families whose noun can stand for any item of its type, as in "this assignment". */
export const GENERIC_WORK_FAMILIES = createWordSet('assignment assessment');
export const GENERIC_FAMILIES = createWordSet(GENERIC_WORK_FAMILIES, 'exam');

/** Families that a syllabus uses interchangeably. */
export const ROUTINE_WORK_FAMILIES = new Set(['homework', 'assignment', 'problem set']);

export const MAJOR_WORK_FAMILIES = createWordSet('paper essay project');

/** Families whose numbered entries are class sessions, as in "Lab 3 (Sep 14)". */
export const SESSION_FAMILIES = createWordSet('lab discussion activity');
