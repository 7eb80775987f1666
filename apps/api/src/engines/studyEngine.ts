import type { SourceLocation } from '../documents/blocks';
import type { PassageContent } from '../documents/passages';

export interface Passage extends PassageContent {
  id: string;
  materialId: string;
}

export interface Citation {
  materialId: string;
  passageId: string;
  location: SourceLocation | null;
  /** A verbatim part of the passage's text or heading. */
  snippet: string;
}

export const SYLLABUS_FLAGS = [
  'needs_date',
  'outside_term',
  'weekday_mismatch',
  'inferred',
] as const;

export interface SyllabusRequest {
  passages: Passage[];
  term: { startDate: string; endDate: string };
  /** The weekdays on which the class meets. 0 is Sunday. */
  meetingWeekdays: number[];
}

export interface SyllabusItem {
  title: string;
  type: 'assignment' | 'exam' | 'quiz' | 'reading' | 'other';
  /** Local YYYY-MM-DD. */
  dueDate: string | null;
  /** Local HH:mm, if the syllabus states one. */
  dueTime: string | null;
  weightPct: number | null;
  flags: (typeof SYLLABUS_FLAGS)[number][];
  citation: Citation;
}

export const STUDY_SET_TYPES = [
  'flashcards',
  'questions',
  'summary',
  'practice_exam',
  'guide',
  'drill',
] as const;
export type StudySetType = (typeof STUDY_SET_TYPES)[number];

export interface StudySetRequest {
  type: StudySetType;
  materials: { id: string; fileName: string; passages: Passage[] }[];
  /** The maximum number of cards or questions, or null for the type's default. */
  size: number | null;
  /** The topics that a drill is restricted to. Empty for the other types. */
  topicNames: string[];
  /** The passages that the stored cards and questions of those topics cite. */
  topicNamesByPassageId?: Record<string, string>;
  /** Cards that the class already has. They supply the wrong choices that `materials` lack. */
  classCards?: Pick<GeneratedCard, 'front' | 'back'>[];
}

export interface GeneratedCard {
  front: string;
  back: string;
  topicName: string;
  citation: Citation;
}

export interface StudySetQuestion {
  kind: 'mcq' | 'short';
  prompt: string;
  choices: string[] | null;
  /** For `mcq`, the text of the correct choice. */
  answer: string;
  explanation: string;
  topicName: string;
  citation: Citation;
}

/** One section of a summary or guide, in plain text. A summary has `points` only. */
export interface ContentSection {
  heading: string;
  points: { text: string; citation: Citation }[];
  keyTerms: { term: string; definition: string; citation: Citation }[];
  selfChecks: { question: string; answer: string; citation: Citation }[];
}

export interface GeneratedStudySet {
  cards: GeneratedCard[];
  questions: StudySetQuestion[];
  content: ContentSection[] | null;
}

export interface TutorTurn {
  role: 'user' | 'assistant';
  text: string;
}

/** A content word of a question, resolved against the vocabulary of the material. */
export interface Keyword {
  /** In lower case, as typed. */
  word: string;
  /** The material's terms that stand for the word: its own, or a correction of its spelling. */
  terms: string[];
  /** The material's terms with a similar meaning, which match more weakly. */
  relatedTerms: string[];
  /** Higher for a word that is rare in the material and in English. */
  weight: number;
  /**
   * An answer needs the question's `own` keywords, and those `inherited` from the question that a
   * follow-up refers to. An `optional` keyword only affects the ranking.
   */
  role: 'own' | 'inherited' | 'optional';
}

export interface TutorRequest {
  question: string;
  /** The thread's most recent messages, oldest first. */
  history: TutorTurn[];
  /** The keywords of what the question is about. A comparison has two subjects. */
  subjects: Keyword[][];
  /** The retrieved passages, best first. */
  passages: Passage[];
  onDelta: (text: string) => void;
}

export interface TutorAnswer {
  /** Markdown. */
  text: string;
  isCovered: boolean;
  citations: Citation[];
}

export interface StudyEngine {
  parseSyllabus: (request: SyllabusRequest) => Promise<SyllabusItem[]>;
  generateStudySet: (request: StudySetRequest) => Promise<GeneratedStudySet>;
  answerQuestion: (request: TutorRequest) => Promise<TutorAnswer>;
}
