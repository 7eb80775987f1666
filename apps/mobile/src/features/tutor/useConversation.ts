import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorCode, getErrorMessage } from '../../api/apiError';
import { useSession } from '../../store/SessionContext';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import { convertToPlainText } from './convertToPlainText';
import { EMPTY_ANSWER, listExchanges, type Exchange } from './exchanges.rules';
import { streamAnswer } from './streamAnswer';
import { useListThreadMessagesQuery } from './tutor.endpoints';
import { useRemainingMessages } from './useRemainingMessages';

interface Conversation {
  exchanges: Exchange[];
  remainingCount: number | null;
  /** Returns false if the daily limit refuses the question. */
  askQuestion: (question: string) => boolean;
  /** Repeats the message's id, so that the server neither counts nor answers it twice. */
  retryExchange: (exchange: Exchange) => void;
  removeExchange: (exchange: Exchange) => void;
}

export function useConversation(threadId: string, classId: string | null): Conversation {
  const session = useSession();
  const openUpgradeSheet = useOpenUpgradeSheet();
  const { remainingCount, refreshUsage } = useRemainingMessages();
  const { currentData: messages = [] } = useListThreadMessagesQuery(threadId);
  const [localExchanges, setLocalExchanges] = useState<Exchange[]>([]);

  function removeExchange({ id }: Pick<Exchange, 'id'>): void {
    setLocalExchanges((exchanges) => exchanges.filter((exchange) => exchange.id !== id));
  }

  async function sendMessage(id: string, question: string): Promise<void> {
    const updateExchange = (changes: Partial<Exchange>): void =>
      setLocalExchanges((exchanges) =>
        exchanges.map((exchange) => (exchange.id === id ? { ...exchange, ...changes } : exchange)),
      );
    removeExchange({ id });
    setLocalExchanges((exchanges) => [
      ...exchanges,
      { id, threadId, question, answer: EMPTY_ANSWER, status: 'pending' },
    ]);

    let text = '';
    try {
      const answer = await streamAnswer(
        session,
        { id, threadId, classId, text: question },
        (delta) => {
          text += delta;
          updateExchange({ answer: { ...EMPTY_ANSWER, text } });
        },
      );
      updateExchange({ answer, status: 'done' });
      AccessibilityInfo.announceForAccessibility(convertToPlainText(answer.text));
    } catch (error) {
      updateExchange({ status: 'failed', errorCode: getErrorCode(error) });
      if (getErrorCode(error) === 'tutor_limit_reached') openUpgradeSheet('tutor');
      else AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
    }
    refreshUsage();
    await session.syncNow();
  }

  function askQuestion(question: string): boolean {
    if (remainingCount === 0) openUpgradeSheet('tutor');
    else void sendMessage(session.services.createId(), question);
    return remainingCount !== 0;
  }

  return {
    exchanges: listExchanges(
      messages,
      localExchanges.filter((exchange) => exchange.threadId === threadId),
    ),
    remainingCount,
    askQuestion,
    retryExchange: ({ id, question }) => void sendMessage(id, question),
    removeExchange,
  };
}
