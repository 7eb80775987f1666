import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import type { GradedAnswer } from '../../db/schema/examRuns';
import { useColors } from '../../theme/theme';
import { RADIUS, SPACING, TONES, type Tone } from '../../theme/tokens';
import { Explanation } from './Explanation';
import type { QuizQuestion } from './quiz.rules';

function AnswerBox({ label, text, tone }: { label: string; text: string; tone: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.answerBox, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Typography variant="caption" color={TONES[tone].text}>
        {label}
      </Typography>
      <Typography variant="bodyStrong" color={TONES[tone].text}>
        {text}
      </Typography>
    </View>
  );
}

interface QuestionCardProps {
  question: QuizQuestion;
  answer?: GradedAnswer;
  onOverride?: () => void;
}

/** A question with its correct answer and, if given, the student's. */
export function QuestionCard({ question, answer, onOverride }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const verdict = answer?.isCorrect
    ? ({ icon: Check, tone: 'success', label: t('quiz.results.correct') } as const)
    : ({ icon: X, tone: 'danger', label: t('quiz.results.missed') } as const);
  return (
    <Card style={styles.card}>
      <View style={layout.rowBetween}>
        <Typography variant="caption" color="textSecondary" numberOfLines={1} style={layout.fill}>
          {question.topicName}
        </Typography>
        {answer && <Badge {...verdict} />}
      </View>
      <Typography variant="bodyStrong">{question.prompt}</Typography>
      {answer && answer.response !== question.answer && (
        <AnswerBox
          label={t('quiz.yourAnswer')}
          text={answer.response || t('quiz.results.unanswered')}
          tone={answer.isCorrect ? 'neutral' : 'danger'}
        />
      )}
      <AnswerBox label={t('quiz.correctAnswer')} text={question.answer} tone="success" />
      <Explanation question={question} onOverride={onOverride} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md },
  answerBox: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.md },
});
