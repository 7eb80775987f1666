import { createCitationValidator } from '../citations';
import type { TutorAnswer, TutorRequest } from '../studyEngine';
import { NOT_COVERED_ANSWER } from '../tutorReplies';

/** Drops the citations that are not in the passages. An answer that has none left is a guess. */
export function validateAnswer(answer: TutorAnswer, { passages }: TutorRequest): TutorAnswer {
  const citations = answer.citations.filter(createCitationValidator(passages));
  return answer.isCovered && citations.length > 0 ? { ...answer, citations } : NOT_COVERED_ANSWER;
}
