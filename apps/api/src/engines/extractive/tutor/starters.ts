import { isUsuallyCapitalized } from '../../retrieval/englishFrequency';
import type { PassageIndex } from '../../retrieval/passageIndex';
import { listBoldTerms } from '../../retrieval/passageTerms';
import { retrievePassages } from '../../retrieval/retrievePassages';
import type { Passage } from '../../studyEngine';
import { parseDefinition } from './definitions';
import { findExcerpts } from './findExcerpts';
import { removeSectionNumber } from './formatExcerpts';

const STARTER_COUNT = 4;
const MAX_CANDIDATE_COUNT = 8;
const MIN_SECTION_LENGTH = 150;

const SYLLABUS_QUESTIONS = [
  'When are office hours?',
  'How is my grade calculated?',
  'What’s the late policy?',
  'When is the final exam?',
  'What’s the attendance policy?',
];

const NAME = String.raw`\p{L}[\p{L}’'-]{2,}(?: [\p{L}’'-]{2,}){0,2}`;
const SENTENCE_BOUNDARY = /\. |\n/;
const NAMING_PHRASE = new RegExp(`(?<=\\b(?:called|known as) )(?:the |an? )?${NAME}(?=[.,])`, 'gu');
const COMMON_NOUN_SUFFIX = /(sis|ion|ism|ity|ogy|ment|ing)$/;
const TOPIC = new RegExp(`^${NAME}$`, 'u');
const STRUCTURAL_WORD =
  /\b(agenda|outline|overview|introduction|summary|review|revision|recap|conclusions?|objectives|goals|contents|references|readings?|examples?|exercises?|questions|definitions?|notes?|announcements|today|next|last|what|how|why|we|you|our|your|this|that)\b/i;

/** Removes the capital that `name` has only because it starts a sentence of `text`. */
function restoreCase(name: string, text: string): string {
  return name.replace(/^\p{Lu}\p{Ll}+\b(?!.*\p{Lu}|['’]s)/u, (word) =>
    isUsuallyCapitalized(word) &&
    !COMMON_NOUN_SUFFIX.test(word) &&
    !text.includes(word.toLowerCase())
      ? word
      : word.toLowerCase(),
  );
}

/** Turns "A **ribosome** is ..." into "What is a ribosome?". */
function listDefinitionQuestions({ blocks, text }: Passage, hasBoldTerms: boolean): string[] {
  const boldTerms = blocks.flatMap(listBoldTerms);
  const definitions = text
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => parseDefinition(sentence, boldTerms) ?? []);
  // Where the material marks its key terms, an unmarked name is not one.
  return definitions
    .filter(({ name }) => (hasBoldTerms ? boldTerms.includes(name) : !STRUCTURAL_WORD.test(name)))
    .map(({ article, name, verb }) => {
      const subject = article ? article.toLowerCase() + name : restoreCase(name, text);
      return `What ${verb} ${subject}?`;
    });
}

/** A heading is a topic if it leads a list or recurs in its text, unlike a textbook's box titles. */
function listTopics({ heading, text, blocks }: Passage): string[] {
  const title = removeSectionNumber(heading ?? '');
  const isTopicHeading =
    TOPIC.test(title) &&
    title !== title.toUpperCase() &&
    text.length >= MIN_SECTION_LENGTH &&
    (blocks[1]?.type === 'listItem' || text.toLowerCase().includes(title.toLowerCase()));
  return [...(isTopicHeading ? [title] : []), ...(text.match(NAMING_PHRASE) ?? [])].filter(
    (topic) => !STRUCTURAL_WORD.test(topic),
  );
}

/** Returns the first `count` questions that have a direct answer. */
async function selectAnswerable(
  index: PassageIndex,
  questions: string[],
  count: number,
): Promise<string[]> {
  const selection: string[] = [];
  for (const question of [...new Set(questions)].slice(0, MAX_CANDIDATE_COUNT)) {
    if (selection.length === count) break;
    const retrieval = await retrievePassages(index, question, []);
    if (findExcerpts({ ...retrieval, question, history: [] })?.isDirectAnswer)
      selection.push(question);
  }
  return selection;
}

/** Suggests questions about `topicPassages`, and at least one about the syllabus if there is one. */
export async function suggestStarters(
  index: PassageIndex,
  topicPassages: Passage[],
  hasSyllabus: boolean,
): Promise<string[]> {
  const hasBoldTerms = topicPassages.some(({ blocks }) => blocks.flatMap(listBoldTerms).length > 0);
  const topicStarters = await selectAnswerable(
    index,
    [
      ...topicPassages.flatMap((passage) => listDefinitionQuestions(passage, hasBoldTerms)),
      ...topicPassages.flatMap(listTopics).map((topic) => `Explain ${topic}`),
    ],
    hasSyllabus ? STARTER_COUNT - 1 : STARTER_COUNT,
  );
  if (!hasSyllabus) return topicStarters;
  const remainingCount = STARTER_COUNT - topicStarters.length;
  return [...topicStarters, ...(await selectAnswerable(index, SYLLABUS_QUESTIONS, remainingCount))];
}
