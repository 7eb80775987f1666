import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { layout } from '../../components/layout';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Typography } from '../../components/Typography';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import type { ClassRecord } from '../../db/records';
import { useAccount } from '../../store/account';
import { useIsOnline } from '../../store/SessionContext';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import { SPACING } from '../../theme/tokens';
import { getClassLabel } from '../classes/classes.rules';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import { EmptyConversation } from './EmptyConversation';
import { ExchangeList } from './ExchangeList';
import type { Exchange } from './exchanges.rules';
import { QuestionInput } from './QuestionInput';
import { StarterChips } from './StarterChips';
import { useSummarizeTutorMaterialsQuery } from './tutor.endpoints';
import { useConversation } from './useConversation';
import { useStarters } from './useStarters';
import { useThreadDeletion } from './useThreadDeletion';

interface ConversationProps {
  threadId: string;
  /** Undefined for a chat about all classes. */
  classRecord: ClassRecord | undefined;
  classPicker: ReactNode;
  onAddMaterial: () => void;
  onThreadDeleted: () => void;
}

export function Conversation({
  threadId,
  classRecord,
  classPicker,
  onAddMaterial,
  onThreadDeleted,
}: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const isCompactScreen = useIsCompactScreen();
  const isOnline = useIsOnline();
  const openUpgradeSheet = useOpenUpgradeSheet();
  const limit = useAccount().limits.tutorMessagesPerDay;
  const classId = classRecord?.id ?? null;
  const { availability, readyCount = 0 } =
    useSummarizeTutorMaterialsQuery(classId).currentData ?? {};
  const allStarters = useStarters(classId, readyCount);
  const { exchanges, remainingCount, askQuestion, retryExchange, removeExchange } = useConversation(
    threadId,
    classId,
  );
  useThreadDeletion(threadId, onThreadDeleted);
  const [draft, setDraft] = useState('');

  const isReadOnly = classRecord?.isActive === false;
  const isAvailable = isOnline && !isReadOnly && availability === 'ready';
  const isAnswering = exchanges.some(({ status }) => status === 'pending');
  const addMaterial = isReadOnly ? undefined : onAddMaterial;
  const starters =
    isAvailable && remainingCount !== 0
      ? allStarters.filter((starter) => !exchanges.some(({ question }) => question === starter))
      : [];

  function sendDraft(): void {
    if (askQuestion(draft.trim())) setDraft('');
  }

  function editExchange(exchange: Exchange): void {
    setDraft(`${exchange.question} ${draft}`.trim());
    removeExchange(exchange);
  }

  return (
    <>
      <View style={[layout.rowBetween, styles.scopeRow]}>
        {classPicker}
        {remainingCount !== null && (
          <Typography variant="caption" color="textSecondary" style={styles.counter}>
            {t(isCompactScreen ? 'tutor.remainingShort' : 'tutor.remaining', {
              remainingCount,
              limit,
            })}
          </Typography>
        )}
      </View>
      {exchanges.length > 0 ? (
        <ExchangeList
          key={threadId}
          exchanges={exchanges}
          onRetry={retryExchange}
          onEdit={editExchange}
          onAddMaterial={addMaterial}
        />
      ) : (
        <View style={layout.fill}>
          {availability && (
            <EmptyConversation
              availability={availability}
              starters={starters}
              onAsk={askQuestion}
              onAddMaterial={addMaterial}
            />
          )}
        </View>
      )}
      <View style={styles.footer}>
        <OfflineBanner message={t('tutor.offline')} />
        {isReadOnly && <ReadOnlyBanner />}
        {isAvailable && remainingCount === 0 && (
          <Banner
            tone="primary"
            icon={Moon}
            title={t('tutor.limit.title')}
            message={t('tutor.limit.message')}
            action={{ label: t('tutor.limit.action'), onPress: () => openUpgradeSheet('tutor') }}
          />
        )}
        {exchanges.length > 0 && draft === '' && (
          <StarterChips starters={starters} isDisabled={isAnswering} onSelect={askQuestion} />
        )}
        {!isReadOnly && availability !== 'missing' && (
          <QuestionInput
            text={draft}
            placeholder={
              classRecord
                ? t('tutor.placeholder', { name: getClassLabel(classRecord) })
                : t('tutor.placeholderForAll')
            }
            canSend={isAvailable && !isAnswering}
            onChange={setDraft}
            onSend={sendDraft}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scopeRow: { marginTop: -SPACING.sm, marginBottom: SPACING.xs, paddingHorizontal: SPACING.screen },
  counter: { maxWidth: '60%', textAlign: 'right' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
