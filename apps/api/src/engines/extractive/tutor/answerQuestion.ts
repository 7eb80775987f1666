import { createCitation } from '../../citations';
import { escapeMarkdown } from '../../markdown';
import { extractTerms } from '../../retrieval/terms';
import type { Keyword, TutorAnswer, TutorRequest } from '../../studyEngine';
import { NOT_COVERED_ANSWER } from '../../tutorReplies';
import { nlp } from '../nlp';

const MIN_COVERAGE = 0.5;
const SENTENCE_COUNT = 2;

function sumWeights(keywords: Keyword[]): number {
  return keywords.reduce((sum, keyword) => sum + keyword.weight, 0);
}

function getCoverage(text: string, keywords: Keyword[]): number {
  const terms = new Set(extractTerms(text));
  const matches = keywords.filter((keyword) => keyword.terms.some((term) => terms.has(term)));
  return sumWeights(matches) / sumWeights(keywords);
}

export function answerQuestion({ passages, keywords }: TutorRequest): Promise<TutorAnswer> {
  const sentences = passages
    .flatMap((passage) =>
      nlp
        .readDoc(passage.text)
        .sentences()
        .out()
        .map((text) => ({ passage, text, coverage: getCoverage(text, keywords) })),
    )
    .filter(({ coverage }) => coverage >= MIN_COVERAGE)
    .sort((left, right) => right.coverage - left.coverage)
    .slice(0, SENTENCE_COUNT);
  if (sentences.length === 0) return Promise.resolve(NOT_COVERED_ANSWER);
  return Promise.resolve({
    text: sentences.map(({ text }) => escapeMarkdown(text)).join('\n\n'),
    isCovered: true,
    citations: sentences.map(({ passage, text }) => createCitation(passage, text)),
  });
}
