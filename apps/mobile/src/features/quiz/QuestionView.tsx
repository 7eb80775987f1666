import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { Badge } from '../../components/Badge';
import { InputField } from '../../components/InputField';
import { layout } from '../../components/layout';
import { ScrollFrame } from '../../components/ScrollFrame';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Question } from '../../db/records';
import { SPACING } from '../../theme/tokens';
import { PromptText } from '../studySets/PromptText';
import { AnswerBox } from './AnswerBox';
import { ChoiceRow, type ChoiceState } from './ChoiceRow';
import { splitPrompt } from './quiz.rules';

const MAX_RESPONSE_LENGTH = 500;
/** Keeps the answer field above the footer, which moves up with the keyboard. */
const FOOTER_CLEARANCE = 104;

interface ResponseProps {
  question: Question;
  response: string;
  /** Set once the response is graded, which locks it. */
  isCorrect?: boolean;
  onChoose: (choice: string) => void;
  onType: (text: string) => void;
  onSubmitText: () => void;
}

interface ChoicesProps extends ResponseProps {
  onAnswerLayout: ViewProps['onLayout'];
}

function Choices({
  question,
  response,
  isCorrect,
  onChoose,
  onAnswerLayout,
}: ChoicesProps): ReactNode {
  const { t } = useTranslation();
  const isGraded = isCorrect !== undefined;

  function getChoiceState(choice: string): ChoiceState {
    if (isGraded && choice === question.answer) return 'correct';
    if (choice !== response) return 'idle';
    return isGraded ? 'incorrect' : 'selected';
  }

  return (
    <View role="radiogroup" aria-label={t('quiz.yourAnswer')} style={layout.stack}>
      {question.choices?.map((choice, index) => (
        <ChoiceRow
          key={choice}
          index={index}
          text={choice}
          state={getChoiceState(choice)}
          isChosen={choice === response}
          isDisabled={isGraded}
          onPress={() => onChoose(choice)}
          onLayout={choice === question.answer ? onAnswerLayout : undefined}
        />
      ))}
    </View>
  );
}

function TypedResponse({ response, isCorrect, onType, onSubmitText }: ResponseProps): ReactNode {
  const { t } = useTranslation();
  const label = t('quiz.yourAnswer');
  if (isCorrect !== undefined && response === '')
    return <AnswerBox label={label} text={t('quiz.results.unanswered')} tone="neutral" />;
  if (isCorrect !== undefined)
    return <AnswerBox label={label} text={response} tone={isCorrect ? 'success' : 'danger'} />;
  return (
    <InputField
      label={label}
      placeholder={t('quiz.answerPlaceholder')}
      value={response}
      onChangeText={onType}
      onSubmitEditing={() => onSubmitText()}
      maxLength={MAX_RESPONSE_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

/** Give each question its own `key`, so that it starts at the top. */
export function QuestionView({
  badgeLabel,
  ...responseProps
}: ResponseProps & { badgeLabel: string }): ReactNode {
  const { question, isCorrect } = responseProps;
  const { instruction, clue } = splitPrompt(question.prompt);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const responseTop = useRef(0);
  const answerOffset = useRef(0);
  const isMotionReduced = useReducedMotion();
  // A screen reader's focus stays on the button that showed this question.
  useAnnouncement(question.prompt);

  /** The feedback panel shrinks this view, and would hide the correct choice. */
  function revealAnswer(): void {
    if (isCorrect === undefined) return;
    const y = responseTop.current + answerOffset.current - SPACING.sm;
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <ScrollFrame>
      {(scrollProps) => (
        <KeyboardAwareScrollView
          {...scrollProps}
          ref={scrollViewRef}
          bottomOffset={FOOTER_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          onLayout={(event) => {
            scrollProps.onLayout?.(event);
            revealAnswer();
          }}
          contentContainerStyle={styles.content}
        >
          <Badge label={badgeLabel} tone="primary" style={styles.badge} />
          <View style={styles.prompt}>
            {instruction !== null && <Typography color="textSecondary">{instruction}</Typography>}
            <PromptText text={clue} />
          </View>
          <View onLayout={({ nativeEvent }) => (responseTop.current = nativeEvent.layout.y)}>
            {question.choices ? (
              <Choices
                {...responseProps}
                onAnswerLayout={({ nativeEvent }) => (answerOffset.current = nativeEvent.layout.y)}
              />
            ) : (
              <TypedResponse {...responseProps} />
            )}
          </View>
        </KeyboardAwareScrollView>
      )}
    </ScrollFrame>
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
