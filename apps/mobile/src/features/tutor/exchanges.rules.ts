import type { EndpointErrorCode } from '../../api/apiError';
import type { ChatMessage } from '../../db/records';

export type Answer = Pick<ChatMessage, 'text' | 'isCovered' | 'citations'>;

/** A question with its answer so far. `id` is the question's. */
export interface Exchange {
  id: string;
  threadId: string;
  question: string;
  answer: Answer;
  status: 'pending' | 'done' | 'failed';
  errorCode?: EndpointErrorCode;
}

export const EMPTY_ANSWER: Answer = { text: '', isCovered: null, citations: [] };

/** Returns the synced exchanges, followed by the local ones that have not been pulled yet. */
export function listExchanges(messages: ChatMessage[], localExchanges: Exchange[]): Exchange[] {
  const answersByQuestionId = new Map(messages.map((message) => [message.replyToId, message]));
  const syncedExchanges = messages.flatMap(({ id, threadId, text }): Exchange[] => {
    const answer = answersByQuestionId.get(id);
    return answer ? [{ id, threadId, question: text, answer, status: 'done' }] : [];
  });
  return [
    ...syncedExchanges,
    ...localExchanges.filter((local) => !syncedExchanges.some(({ id }) => id === local.id)),
  ];
}
