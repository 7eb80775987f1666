import { chatMessages } from '../../db/schema/tutor';
import type { Dependencies } from '../../dependencies';
import { askTutor } from '../../engines/askTutor';
import type { TutorTurn } from '../../engines/studyEngine';
import { ApiError } from '../../http/errors';
import { SIZE_LIMITS } from '../account/account.rules';
import { assertClassWritable } from '../account/activeClasses.service';
import { writeToAccount } from '../sync/accountWriter';
import { createPassageIndex, listScopeClassIds } from './passageIndex.service';
import {
  checkThread,
  findStoredAnswer,
  listRecentMessages,
  storeExchange,
  type StoredAnswer,
} from './thread.service';
import type { TutorMessage } from './tutor.schemas';
import { countMessage, refundMessage } from './usage.service';

const HISTORY_MESSAGE_COUNT = 8;

/** Produces the answer to an accepted message. */
type GetAnswer = (onDelta: (text: string) => void) => Promise<StoredAnswer>;

interface CountedMessage {
  message: TutorMessage;
  history: TutorTurn[];
  isFirstRequest: boolean;
}

function assertMessageLength({ length }: string): void {
  const { maxTutorMessageLength } = SIZE_LIMITS;
  if (length > maxTutorMessageLength) {
    throw new ApiError(
      'message_too_long',
      `text length ${length} exceeds maxTutorMessageLength ${maxTutorMessageLength}`,
    );
  }
}

async function answerMessage(
  dependencies: Dependencies,
  userId: string,
  { message, history, isFirstRequest }: CountedMessage,
  onDelta: (text: string) => void,
): Promise<StoredAnswer> {
  const { database, studyEngine } = dependencies;
  try {
    const classIds = await listScopeClassIds(database, userId, message.classId);
    const answer = await askTutor(studyEngine, createPassageIndex(database, classIds), {
      question: message.text,
      history,
      // A repeated request is not counted, so it receives nothing but the one stored answer.
      onDelta: isFirstRequest ? onDelta : () => undefined,
    });
    return await writeToAccount(dependencies, userId, (writer) =>
      storeExchange(writer, message, answer),
    );
  } catch (error) {
    const isServerFailure = !(error instanceof ApiError);
    if (isServerFailure)
      await writeToAccount(dependencies, userId, (writer) => refundMessage(writer, message.id));
    throw error;
  }
}

/** Checks and counts a message. Every refusal is thrown here, before the response starts. */
export function acceptMessage(
  dependencies: Dependencies,
  userId: string,
  message: TutorMessage,
): Promise<GetAnswer> {
  assertMessageLength(message.text);
  return writeToAccount<GetAnswer>(dependencies, userId, async (writer) => {
    await checkThread(writer, message.threadId);
    const storedAnswer = await findStoredAnswer(writer, message.id);
    if (storedAnswer) return () => Promise.resolve(storedAnswer);

    const { transaction, limits } = writer;
    await assertClassWritable(transaction, userId, limits, message.classId);
    await writer.assertTableNotFull(chatMessages);
    const { isFirstRequest } = await countMessage(writer, message.id);
    const history = await listRecentMessages(transaction, message.threadId, HISTORY_MESSAGE_COUNT);
    return (onDelta) =>
      answerMessage(dependencies, userId, { message, history, isFirstRequest }, onDelta);
  });
}
