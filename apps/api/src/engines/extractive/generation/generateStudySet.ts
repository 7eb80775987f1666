import { setImmediate } from 'node:timers/promises';
import { createCitation } from '../../citations';
import type {
  ContentSection,
  GeneratedCard,
  GeneratedQuestion,
  GeneratedStudySet,
  Passage,
  StudySetRequest,
} from '../../studyEngine';
import { normalizeText, removeDuplicates } from '../../textMatching';
import { getMaterialTitle } from '../../titles';
import { nlp } from '../nlp';

const DEFINITION =
  /^(?:(?:an?|the) )?(?!(?:it|this|that|these|they|there)\b)([\p{L}-]+(?: [\p{L}-]+){0,3}?)(?::| [-–—]| is(?= an? | the )| are| refers to) (.{15,300})$/iu;
const DEFAULT_QUESTION_COUNT = 15;
const DISTRACTOR_COUNT = 3;

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function findDefinitions(passage: Passage, fileName: string): GeneratedCard[] {
  const topicName = getMaterialTitle(fileName, passage.heading);
  return passage.text
    .split('\n')
    .flatMap((line) => nlp.readDoc(line).sentences().out())
    .flatMap((sentence) => {
      const [, term, definition] = DEFINITION.exec(sentence) ?? [];
      if (!term || !definition) return [];
      const citation = createCitation(passage, sentence);
      return { front: capitalize(term), back: capitalize(definition), topicName, citation };
    });
}

function buildQuestion(
  { front, back, topicName, citation }: GeneratedCard,
  index: number,
  cards: GeneratedCard[],
): GeneratedQuestion {
  const distractors = [...cards.slice(index + 1), ...cards.slice(0, index)]
    .slice(0, DISTRACTOR_COUNT)
    .map((card) => card.front);
  return {
    kind: distractors.length < DISTRACTOR_COUNT || index % 4 === 3 ? 'short' : 'mcq',
    prompt: `Which term matches this description? ${back}`,
    choices: [front, ...distractors],
    answer: front,
    explanation: citation.snippet,
    topicName,
    citation,
  };
}

function buildSections(cards: GeneratedCard[], isGuide: boolean): ContentSection[] {
  return [...new Set(cards.map((card) => card.topicName))].map((heading) => {
    const topicCards = cards.filter((card) => card.topicName === heading);
    const guideCards = isGuide ? topicCards : [];
    return {
      heading,
      points: topicCards.map(({ citation }) => ({ text: citation.snippet, citation })),
      keyTerms: guideCards.map(({ front, back, citation }) => ({
        term: front,
        definition: back,
        citation,
      })),
      selfChecks: guideCards.map(({ front, back, citation }) => ({
        question: `What does “${front}” mean?`,
        answer: back,
        citation,
      })),
    };
  });
}

export async function generateStudySet(request: StudySetRequest): Promise<GeneratedStudySet> {
  const { type, size, topicNames } = request;
  const definitions: GeneratedCard[] = [];
  for (const { fileName, passages } of request.materials) {
    for (const passage of passages) {
      definitions.push(...findDefinitions(passage, fileName));
      await setImmediate();
    }
  }
  const cards = removeDuplicates(definitions, (card) => normalizeText(card.front));
  if (type === 'flashcards')
    return { cards: cards.slice(0, size ?? undefined), questions: [], content: null };
  if (type === 'summary' || type === 'guide') {
    return { cards: [], questions: [], content: buildSections(cards, type === 'guide') };
  }
  const questions = cards
    .map(buildQuestion)
    .filter((question) => type !== 'drill' || topicNames.includes(question.topicName))
    .slice(0, size ?? DEFAULT_QUESTION_COUNT);
  return { cards: [], questions, content: null };
}
