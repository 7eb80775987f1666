import { createCitation } from '../../citations';
import type { TutorAnswer, TutorRequest } from '../../studyEngine';
import { NOT_COVERED_ANSWER } from '../../tutorReplies';
import { findExcerpts, type Findings } from './findExcerpts';
import { formatExcerpt } from './formatExcerpt';

const INDIRECT_ANSWER_NOTICE = 'This is the closest I found:';

function composeAnswer({ excerpts, isDirectAnswer }: Findings): TutorAnswer {
  const paragraphs = excerpts.map(formatExcerpt);
  return {
    text: (isDirectAnswer ? paragraphs : [INDIRECT_ANSWER_NOTICE, ...paragraphs]).join('\n\n'),
    isCovered: true,
    citations: excerpts.map(({ passage, bestSentence }) =>
      createCitation(passage, bestSentence.text),
    ),
  };
}

export function answerQuestion(request: TutorRequest): Promise<TutorAnswer> {
  const findings = findExcerpts(request);
  return Promise.resolve(findings ? composeAnswer(findings) : NOT_COVERED_ANSWER);
}
