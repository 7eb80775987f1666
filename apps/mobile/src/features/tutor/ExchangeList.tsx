import { skipToken } from '@reduxjs/toolkit/query';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { layout } from '../../components/layout';
import { ScrollFrame } from '../../components/ScrollFrame';
import type { Action } from '../../components/TextButton';
import type { Flashcard } from '../../db/records';
import { NewCardSheet } from '../flashcards/NewCardSheet';
import { useGetMaterialEntryQuery } from '../materials/materials.endpoints';
import { convertToPlainText } from './convertToPlainText';
import type { Exchange } from './exchanges.rules';
import { ExchangeView } from './ExchangeView';

const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

type CardDraft = Pick<Flashcard, 'classId' | 'front' | 'back' | 'citation'>;

interface ExchangeActions {
  onRetry: (exchange: Exchange) => void;
  onEdit: (exchange: Exchange) => void;
  /** Omitted for a read-only class. */
  onAddMaterial?: () => void;
}

interface ExchangeRowProps extends ExchangeActions {
  exchange: Exchange;
  onMakeCard: (draft: CardDraft) => void;
}

function ExchangeRow({
  exchange,
  onRetry,
  onEdit,
  onAddMaterial,
  onMakeCard,
}: ExchangeRowProps): ReactNode {
  const { t } = useTranslation();
  const { question, answer, status } = exchange;
  const [citation] = answer.citations;
  // In a chat about all classes, the cited material decides which class gets the card.
  const citedClass = useGetMaterialEntryQuery(citation?.materialId ?? skipToken).currentData
    ?.classRecord;

  function listActions(): Action[] {
    if (status === 'failed')
      return [
        { label: t('common.edit'), onPress: () => onEdit(exchange) },
        { label: t('common.retry'), onPress: () => onRetry(exchange) },
      ];
    if (citation && citedClass?.isActive) {
      const draft = { classId: citedClass.id, front: question, citation };
      const onPress = (): void => onMakeCard({ ...draft, back: convertToPlainText(answer.text) });
      return [{ label: t('tutor.makeFlashcard'), onPress }];
    }
    return answer.isCovered === false && onAddMaterial
      ? [{ label: t('materials.add'), onPress: onAddMaterial }]
      : [];
  }

  return <ExchangeView exchange={exchange} actions={listActions()} />;
}

export function ExchangeList({
  exchanges,
  ...actions
}: ExchangeActions & { exchanges: Exchange[] }): ReactNode {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const [cardSheet, setCardSheet] = useState<CardDraft & { isVisible: boolean }>();
  useEffect(() => void listRef.current?.scrollToEnd({ animated: true }), [exchanges.length]);
  return (
    <>
      <ScrollFrame>
        {(scrollProps) => (
          <FlashList
            {...scrollProps}
            ref={listRef}
            data={exchanges}
            keyExtractor={(exchange) => exchange.id}
            renderItem={({ item }) => (
              <ExchangeRow
                {...actions}
                exchange={item}
                onMakeCard={(draft) => setCardSheet({ ...draft, isVisible: true })}
              />
            )}
            maintainVisibleContentPosition={CHAT_SCROLLING}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.screenPadding}
          />
        )}
      </ScrollFrame>
      {cardSheet && (
        <NewCardSheet
          {...cardSheet}
          onClose={() => setCardSheet({ ...cardSheet, isVisible: false })}
        />
      )}
    </>
  );
}
