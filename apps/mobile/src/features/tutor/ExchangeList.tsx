import { skipToken } from '@reduxjs/toolkit/query';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { layout } from '../../components/layout';
import type { Action } from '../../components/TextButton';
import { NewCardSheet } from '../flashcards/NewCardSheet';
import { useGetMaterialEntryQuery } from '../materials/materials.endpoints';
import { convertToPlainText } from './convertToPlainText';
import type { Exchange } from './exchanges.rules';
import { ExchangeView } from './ExchangeView';

const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

interface ExchangeActions {
  onRetry: (exchange: Exchange) => void;
  onEdit: (exchange: Exchange) => void;
  /** Omitted for a read-only class. */
  onAddMaterial?: () => void;
}

function ExchangeRow({
  exchange,
  onRetry,
  onEdit,
  onAddMaterial,
}: ExchangeActions & { exchange: Exchange }): ReactNode {
  const { t } = useTranslation();
  const [isCardSheetVisible, setIsCardSheetVisible] = useState(false);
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
    if (citedClass?.isActive)
      return [{ label: t('tutor.makeFlashcard'), onPress: () => setIsCardSheetVisible(true) }];
    return answer.isCovered === false && onAddMaterial
      ? [{ label: t('materials.add'), onPress: onAddMaterial }]
      : [];
  }

  return (
    <>
      <ExchangeView exchange={exchange} actions={listActions()} />
      {citation && citedClass && (
        <NewCardSheet
          isVisible={isCardSheetVisible}
          classId={citedClass.id}
          front={question}
          back={convertToPlainText(answer.text)}
          citation={citation}
          onClose={() => setIsCardSheetVisible(false)}
        />
      )}
    </>
  );
}

export function ExchangeList({
  exchanges,
  ...actions
}: ExchangeActions & { exchanges: Exchange[] }): ReactNode {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  useEffect(() => void listRef.current?.scrollToEnd({ animated: true }), [exchanges.length]);
  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={(exchange) => exchange.id}
      renderItem={({ item }) => <ExchangeRow exchange={item} {...actions} />}
      maintainVisibleContentPosition={CHAT_SCROLLING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.screenPadding}
    />
  );
}
