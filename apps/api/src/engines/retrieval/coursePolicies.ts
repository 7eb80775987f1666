import { normalizeQuestion } from './questionWords';

/** A standard part of a syllabus that students ask about in other words than the syllabus uses. */
export interface CoursePolicy {
  /** Each matches the normalized question. */
  questions: RegExp[];
  /** Searched for in addition to the question's words. */
  searchWords: string[];
  /** Matches the heading or label of a section that is about the policy alone. */
  sectionTitle?: RegExp;
  /** Each matches a sentence that states the policy. */
  statements: RegExp[];
}

const EXAM = '(exam|examination|midterm|test|final)s?';
const WORK = '(work|hw|homework|assignment|pset|problem set|paper|essay|lab|project|report)s?';
const THIS_CLASS = '(the|this|my|our) (class|course)';
const COUNT = String.raw`(\d\d?|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)`;

function createPatterns(...sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(String.raw`\b(${source})\b`, 'im'));
}

function createCountPolicy(names: string, searchWords: string[]): CoursePolicy {
  return {
    questions: createPatterns(`^how many ${names}( (are there|(do|will) (we|i) have|in) ?.*)?$`),
    searchWords,
    statements: createPatterns(
      String.raw`(?<![/.:#-]|(week|number) )${COUNT}( (?!to |the |of )[^\s.:|]+){0,3} ${names}(?! #?\d)`,
    ),
  };
}

const COURSE_POLICIES: Record<string, CoursePolicy> = {
  cumulativeExam: {
    questions: createPatterns(`${EXAM} (be )?(cumulative|comprehensive)$`),
    searchWords: ['cumulative', 'comprehensive', 'exam'],
    statements: createPatterns(
      `${EXAM}.{0,120}(cumulative|comprehensive)`,
      `(cumulative|comprehensive).{0,30}${EXAM}`,
    ),
  },
  finalExam: {
    questions: createPatterns('(is there|there be|have) a final( exam)?( in .+)?$'),
    searchWords: ['final', 'exam'],
    statements: createPatterns(
      String.raw`(no|a|one|the) (\w+ )?final exam(ination)? (is|will)`,
      String.raw`(is|be|and|as|have) (no|a|one|the) (\w+ )?final exam(ination)?`,
      String.raw`(^|(?<=\| ))final( exam(ination)?)?(?= ?[:|(–-]| \d|$)`,
    ),
  },
  examCount: createCountPolicy(EXAM, ['exam', 'midterm', 'test']),
  quizCount: createCountPolicy('quizzes', ['quiz']),
  missedExam: {
    questions: createPatterns(
      `i (miss|missed|skip|make up|retake) (an?|the) (${EXAM}|quiz)`,
      `make ?up (${EXAM}|quiz|quizzes|policy)`,
    ),
    searchWords: ['makeup', 'miss', 'exam'],
    sectionTitle: /^(make-? ?up|missed) (exams?|tests?|policy|exam policy)$/i,
    statements: createPatterns(
      'make-?ups?',
      String.raw`(make up|miss|missed|missing|absence from)( \w+){0,2} (${EXAM}|quiz|quizzes)`,
    ),
  },
  lateWork: {
    questions: createPatterns(
      `late (${WORK}|policy|penalty|submissions?)`,
      `(i|we) (turn|hand|submit) .*late`,
      `${WORK} (is|are) late`,
      'i get an extension',
    ),
    searchWords: ['late', 'extension', 'penalty'],
    sectionTitle: /^late( (work|homework|assignments?|papers|submissions?))?( polic(y|ies))?$/i,
    statements: createPatterns(
      `late (${WORK}|policy|penalt(y|ies)|submissions?|days?)`,
      `(days?|hours?|submitted|accepted|(turn|hand)(ed)? in|${WORK}) late`,
      '(no|(request|receive|need|for) an|deadline) extensions?|extensions (will|are|may)',
    ),
  },
  droppedScores: {
    questions: createPatterns(`lowest .*dropped`, 'drop (the|my|our|your) lowest'),
    searchWords: ['lowest', 'dropped'],
    statements: createPatterns('(lowest|worst).*drop(ped)?', 'drop(ping)? .*(lowest|worst)'),
  },
  extraCredit: {
    questions: createPatterns('extra credit'),
    searchWords: ['extra', 'credit', 'bonus'],
    statements: createPatterns('extra[ -]credit', 'bonus points?'),
  },
  curve: {
    questions: createPatterns(
      `(class|course|grades?|${EXAM}) (be )?curved$`,
      '(is there|graded on) a curve$',
    ),
    searchWords: ['curve', 'grade'],
    statements: createPatterns(
      `(grade[ds]?|grading|scores?|${EXAM}) .*curved?`,
      '(no|not|a) curve',
      'curved? .*(grades?|scores?)',
    ),
  },
  gradeScale: {
    questions: createPatterns(
      '(i need|percent|percentage|score|grade|cutoff) (.* )?an? [abc]$',
      '(^|(the|this|our|is|whats|class|course|letter) )grad(e|ing) (scale|cutoffs?)',
    ),
    searchWords: ['grade', 'scale', 'letter', 'b', 'c', 'f'],
    statements: [/(^|[\s(])A\+?(\W{1,5}| is )\d\d/m, /\d\d[%+]?\W{1,5}A\+?(?=$|[,;)]| [^a-z])/m],
  },
  textbook: {
    questions: createPatterns(
      '(need|buy|there) (an?|the) (required )?(text)?book( for .+)?$',
      '^(what|which|whats)( is)?( the)?( required)? (text)?books?( (do|should) (i|we) .+| for .+ class)?$',
      '^is the (text)?book required',
    ),
    searchWords: ['textbook', 'text', 'book', 'required', 'isbn'],
    sectionTitle:
      /^((required|recommended|course) )?(text ?books?|texts?|books)( and [\w ]+)?$|^required (readings?|materials)$/i,
    statements: createPatterns(
      String.raw`(no|required|main|primary|optional|two) (\w+ )?text(book)?s?`,
      '(textbook|text) for th(e|is) (class|course)|the textbook is',
      'isbn',
    ),
  },
  openBook: {
    questions: createPatterns('(open|closed) (book|notes?)', 'cheat sheet'),
    searchWords: ['open', 'closed', 'book', 'notes', 'sheet'],
    statements: createPatterns(
      '(open|closed)[ -](book|notes?)',
      '(cheat|crib|formula|note) sheets?|(page|sheet) of notes',
    ),
  },
  calculators: {
    questions: createPatterns(
      '(use|need|bring) (a|my) calculator',
      'calculators? (allowed|policy)',
    ),
    searchWords: ['calculator'],
    statements: createPatterns('calculators?'),
  },
  laptops: {
    questions: createPatterns('(use|need|bring) (a|my) laptop', 'laptops? (allowed|policy)'),
    searchWords: ['laptop', 'electronic'],
    statements: createPatterns('laptops?', 'electronic devices'),
  },
  illness: {
    questions: createPatterns('(im|i am|i get|i was) (sick|ill)'),
    searchWords: ['sick', 'illness', 'medical'],
    statements: createPatterns(
      '(you|students)( who)? (are|get|feel|become) (sick|ill)',
      '(due to|case of|such as|for|if|or) (an )?illness',
      'medical (excuse|note|emergency|reason)s?',
    ),
  },
  collaboration: {
    questions: createPatterns(
      '(i|we) (allowed to )?(work (together|in groups|in a group|with (a )?(friend|partner|other|classmate)s?)|collaborate)',
      'collaboration (policy|allowed)',
    ),
    searchWords: ['collaborate', 'together', 'groups', 'individually', 'work'],
    sectionTitle: /^collaboration( policy)?$/i,
    statements: createPatterns(
      '(may|can|to|not) collaborate (on|with (other|your))|collaboration (is|on|policy)',
      '(work|working|done|completed) (together|individually|alone|in (small )?(groups|pairs|teams))',
    ),
  },
  description: {
    questions: createPatterns(
      `(whats|what is) ${THIS_CLASS} about`,
      `what does ${THIS_CLASS} cover`,
      'course description',
    ),
    searchWords: ['course', 'description', 'overview', 'introduction', 'objectives'],
    sectionTitle: /^(course|catalog) (description|overview)$/i,
    statements: createPatterns(
      '(this|the) (course|class|seminar) (will )?(introduce|examine|explore|cover|survey|focus|provide|aim)(e?s)?',
      'this (course|class) is (an introduction|designed|about)',
    ),
  },
};

export function findCoursePolicy(question: string): CoursePolicy | undefined {
  const text = normalizeQuestion(question);
  return Object.values(COURSE_POLICIES).find(({ questions }) =>
    questions.some((pattern) => pattern.test(text)),
  );
}
