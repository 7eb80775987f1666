import { createCitation } from '../../citations';
import { removeDuplicates } from '../../collections';
import type { TutorAnswer, TutorRequest } from '../../studyEngine';
import { NOT_COVERED_ANSWER } from '../../tutorReplies';
import { findExcerpts, type Findings } from './findExcerpts';
import { formatExcerpts } from './formatExcerpts';

const INDIRECT_ANSWER_NOTICE = 'This is the closest I found:';

function composeAnswer({ excerpts, isDirectAnswer }: Findings): TutorAnswer {
  const text = formatExcerpts(excerpts);
  return {
    text: isDirectAnswer ? text : `${INDIRECT_ANSWER_NOTICE}\n\n${text}`,
    isCovered: true,
    citations: removeDuplicates(excerpts, ({ passage }) => passage.id).map(
      ({ passage, bestSentence }) => createCitation(passage, bestSentence.text),
    ),
  };
}

export function answerQuestion(request: TutorRequest): Promise<TutorAnswer> {
  const findings = findExcerpts(request);
  return Promise.resolve(findings ? composeAnswer(findings) : NOT_COVERED_ANSWER);
}
