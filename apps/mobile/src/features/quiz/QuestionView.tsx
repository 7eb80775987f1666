import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Badge } from '../../components/Badge';
import { InputField } from '../../components/InputField';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Question } from '../../db/records';
import { SPACING } from '../../theme/tokens';
import { PromptText } from '../studySets/PromptText';
import { ChoiceRow, type ChoiceState } from './ChoiceRow';

const MAX_RESPONSE_LENGTH = 500;
/** Keeps the answer field above the footer, which rides on the keyboard. */
const FOOTER_CLEARANCE = 104;

interface QuestionViewProps {
  question: Question;
  badgeLabel: string | null;
  response: string;
  /** Locks the response, and marks the right and the wrong choice. */
  isGraded?: boolean;
  onChoose: (choice: string) => void;
  onType: (text: string) => void;
  onSubmitText?: () => void;
}

/** Give each question its own `key`, so that it starts at the top. */
export function QuestionView({
  question,
  badgeLabel,
  response,
  isGraded = false,
  onChoose,
  onType,
  onSubmitText,
}: QuestionViewProps): ReactNode {
  const { t } = useTranslation();
  // A screen reader's focus stays on the button that showed this question.
  useAnnouncement(question.prompt);
  // A prompt with several lines starts with its instruction.
  const clueIndex = question.prompt.indexOf('\n') + 1;

  function getChoiceState(choice: string): ChoiceState {
    if (isGraded && choice === question.answer) return 'correct';
    if (choice !== response) return 'idle';
    return isGraded ? 'incorrect' : 'selected';
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {badgeLabel !== null && <Badge label={badgeLabel} tone="primary" style={styles.badge} />}
      <View style={styles.prompt}>
        {clueIndex > 0 && (
          <Typography color="textSecondary">{question.prompt.slice(0, clueIndex - 1)}</Typography>
        )}
        <PromptText text={question.prompt.slice(clueIndex)} />
      </View>
      {question.choices ? (
        <View role="radiogroup" aria-label={t('quiz.yourAnswer')} style={layout.stack}>
          {question.choices.map((choice, index) => (
            <ChoiceRow
              key={choice}
              index={index}
              text={choice}
              state={getChoiceState(choice)}
              isChosen={choice === response}
              isDisabled={isGraded}
              onPress={() => onChoose(choice)}
            />
          ))}
        </View>
      ) : (
        <InputField
          label={t('quiz.yourAnswer')}
          placeholder={t(isGraded ? 'quiz.results.unanswered' : 'quiz.answerPlaceholder')}
          value={response}
          onChangeText={onType}
          onSubmitEditing={onSubmitText}
          readOnly={isGraded}
          maxLength={MAX_RESPONSE_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  badge: { alignSelf: 'flex-start' },
  prompt: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
