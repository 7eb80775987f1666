import type { PassageIndex } from './retrieval/passageIndex';
import { retrievePassages } from './retrieval/retrievePassages';
import type { StudyEngine, TutorAnswer, TutorRequest } from './studyEngine';
import { NOT_COVERED_ANSWER, replyToSmallTalk } from './tutorReplies';

/** Replies to one message. `engine` runs only if the message has passages to answer from. */
export async function askTutor(
  engine: StudyEngine,
  index: PassageIndex,
  message: Pick<TutorRequest, 'question' | 'history' | 'onDelta'>,
): Promise<TutorAnswer> {
  const smallTalkReply = replyToSmallTalk(message.question);
  if (smallTalkReply) return smallTalkReply;

  const retrieval = await retrievePassages(index, message.question, message.history);
  if (retrieval.passages.length === 0) return NOT_COVERED_ANSWER;
  return engine.answerQuestion({ ...message, ...retrieval });
}
