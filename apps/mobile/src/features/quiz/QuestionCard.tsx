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
import { SPACING } from '../../theme/tokens';
import { AnswerBox } from './AnswerBox';
import { Explanation } from './Explanation';
import { splitPrompt, type QuizQuestion } from './quiz.rules';

interface QuestionCardProps {
  question: QuizQuestion;
  answer?: GradedAnswer;
  onOverride?: () => void;
}

/** A question with its correct answer and, if given, the student's. */
export function QuestionCard({ question, answer, onOverride }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { instruction, clue } = splitPrompt(question.prompt);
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
      <View>
        {instruction !== null && <Typography color="textSecondary">{instruction}</Typography>}
        <Typography variant="bodyStrong">{clue}</Typography>
      </View>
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
});
