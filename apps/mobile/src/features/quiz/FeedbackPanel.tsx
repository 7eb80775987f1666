import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { TextButton, type Action } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createThemedStyles } from '../../theme/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Explanation } from './Explanation';
import { canOverride, type AnsweredQuestion } from './quiz.rules';

interface FeedbackPanelProps {
  entry: AnsweredQuestion;
  nextAction: Action;
  onOverride: () => void;
}

export function FeedbackPanel({ entry, nextAction, onOverride }: FeedbackPanelProps): ReactNode {
  const { question, answer } = entry;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const answerText = `${t('quiz.correctAnswer')}: ${question.answer}`;
  const missedTitle = t(answer.response === '' ? 'quiz.skipped' : 'quiz.incorrect');
  const title = answer.isCorrect ? t('quiz.correct') : missedTitle;
  useAnnouncement(`${title} ${answerText}`);

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}>
      <View style={[layout.rowBetween, styles.titleRow]}>
        <Typography
          variant="title"
          role="heading"
          color={answer.isCorrect ? 'successText' : 'dangerText'}
          style={layout.shrink}
        >
          {title}
        </Typography>
        {canOverride(entry) && <TextButton label={t('quiz.override')} onPress={onOverride} />}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollArea}
        contentContainerStyle={layout.tightStack}
      >
        {answer.response !== question.answer && (
          <Typography variant="bodyStrong" color="successText">
            {answerText}
          </Typography>
        )}
        <Explanation question={question} />
      </ScrollView>
      <Button {...nextAction} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    maxHeight: '52%',
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: { minHeight: TOUCH_TARGET_SIZE },
  scrollArea: { flexGrow: 0, marginBottom: SPACING.sm },
}));
