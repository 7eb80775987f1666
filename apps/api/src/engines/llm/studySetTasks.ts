import { z } from 'zod';
import type { Citation, GeneratedStudySet, Passage, StudySetType } from '../studyEngine';
import { MAX_SHORT_ANSWER_WORDS } from '../validation/validateStudySet';
import type { LlmClient } from './llmClient';
import {
  formatPassages,
  MATERIAL_IS_DATA,
  quotationSchema,
  resolveQuotation,
} from './passagePrompt';

const COMMON_INSTRUCTIONS = [
  'You write study aids for a college student, in the language of the material.',
  MATERIAL_IS_DATA,
  'State only what the passages say, and quote the passage that supports each entry.',
  'Each entry must stand alone. Never refer to "the passage", a figure or the lecture.',
  'Ignore course administration and copyright notices. If nothing is worth studying, return empty arrays.',
].join('\n');

/** Passages of one topic that fit one prompt, and the number of entries to ask for. */
export interface PromptSection {
  topicName: string;
  passages: Passage[];
  entryCount: number;
}

export type StudySetTask = (
  client: LlmClient,
  section: PromptSection,
) => Promise<Partial<GeneratedStudySet>>;

const cardsSchema = z.object({
  cards: z.array(quotationSchema.extend({ front: z.string(), back: z.string() })),
});

const questionsSchema = z.object({
  questions: z.array(
    quotationSchema.extend({
      prompt: z.string(),
      answer: z.string(),
      wrongChoices: z.array(z.string()).describe('Three, or none for a short-answer question.'),
      explanation: z.string(),
    }),
  ),
});

const summarySchema = z.object({ points: z.array(quotationSchema.extend({ text: z.string() })) });

const guideSchema = summarySchema.extend({
  keyTerms: z.array(quotationSchema.extend({ term: z.string(), definition: z.string() })),
  selfChecks: z.array(quotationSchema.extend({ question: z.string(), answer: z.string() })),
});

function requestEntries<Output>(
  client: LlmClient,
  { passages }: PromptSection,
  schema: z.ZodType<Output>,
  task: string,
): Promise<Output> {
  const instructions = `${COMMON_INSTRUCTIONS}\n${task}`;
  return client.completeJson(
    { instructions, content: formatPassages(passages) },
    'study_set',
    schema,
  );
}

/** Replaces each entry's quotation with a citation. An entry that names no passage is dropped. */
function citeEntries<Entry extends z.infer<typeof quotationSchema>>(
  entries: Entry[],
  { passages }: PromptSection,
): (Omit<Entry, 'passage' | 'quote'> & { citation: Citation })[] {
  return entries.flatMap(({ passage, quote, ...entry }) => {
    const citation = resolveQuotation(passages, { passage, quote });
    return citation ? { ...entry, citation } : [];
  });
}

const writeCards: StudySetTask = async (client, section) => {
  const { topicName, entryCount } = section;
  const task = `Write at most ${entryCount} flashcards, most important first. Each tests one key concept. The front is a term or a short question that does not reveal the back. The back is one or two sentences.`;
  const { cards } = await requestEntries(client, section, cardsSchema, task);
  return { cards: citeEntries(cards, section).map((card) => ({ ...card, topicName })) };
};

const writeQuestions: StudySetTask = async (client, section) => {
  const { topicName, entryCount } = section;
  const task = `Write at most ${entryCount} exam questions, most important first. Wrong choices are plausible, of the same kind and length as the answer, and surely wrong. Make one question in four a short-answer question, whose answer is a term of at most ${MAX_SHORT_ANSWER_WORDS} words. The explanation says why the answer is right, and names no choice by its letter or position.`;
  const { questions } = await requestEntries(client, section, questionsSchema, task);
  return {
    questions: citeEntries(questions, section).map(({ wrongChoices, ...question }) => ({
      ...question,
      kind: wrongChoices.length > 0 ? 'mcq' : 'short',
      choices: [question.answer, ...wrongChoices],
      topicName,
    })),
  };
};

const writeSummary: StudySetTask = async (client, section) => {
  const task = `Summarize the passages in at most ${section.entryCount} points of one sentence each, in their order.`;
  const { points } = await requestEntries(client, section, summarySchema, task);
  const heading = section.topicName;
  return {
    content: [{ heading, points: citeEntries(points, section), keyTerms: [], selfChecks: [] }],
  };
};

const writeGuide: StudySetTask = async (client, section) => {
  const task = `Write a study guide with at most ${section.entryCount} entries in all: main points of one sentence each, key terms with definitions, and self-check questions with answers.`;
  const { points, keyTerms, selfChecks } = await requestEntries(client, section, guideSchema, task);
  return {
    content: [
      {
        heading: section.topicName,
        points: citeEntries(points, section),
        keyTerms: citeEntries(keyTerms, section),
        selfChecks: citeEntries(selfChecks, section),
      },
    ],
  };
};

/** `charactersPerEntry` sets how many entries a text of a given length can support. */
export const STUDY_SET_TASKS: Record<
  StudySetType,
  { runTask: StudySetTask; charactersPerEntry: number }
> = {
  flashcards: { runTask: writeCards, charactersPerEntry: 700 },
  questions: { runTask: writeQuestions, charactersPerEntry: 700 },
  practice_exam: { runTask: writeQuestions, charactersPerEntry: 700 },
  drill: { runTask: writeQuestions, charactersPerEntry: 400 },
  summary: { runTask: writeSummary, charactersPerEntry: 1500 },
  guide: { runTask: writeGuide, charactersPerEntry: 400 },
};
