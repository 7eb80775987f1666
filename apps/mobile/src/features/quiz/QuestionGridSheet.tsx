import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

interface QuestionGridSheetProps {
  isVisible: boolean;
  /** Whether each question has a response. */
  answeredFlags: boolean[];
  currentIndex: number;
  onSelect: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function QuestionGridSheet({
  isVisible,
  answeredFlags,
  currentIndex,
  onSelect,
  onSubmit,
  onClose,
}: QuestionGridSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('quiz.exam.answeredCount', {
        answeredCount: answeredFlags.filter(Boolean).length,
        totalCount: answeredFlags.length,
      })}
      onClose={onClose}
      footer={<Button label={t('quiz.exam.submit')} onPress={onSubmit} />}
    >
      <View style={styles.grid}>
        {answeredFlags.map((isAnswered, index) => (
          <Tappable
            key={index}
            label={t(isAnswered ? 'quiz.exam.answered' : 'quiz.exam.unanswered', {
              number: index + 1,
            })}
            onPress={() => onSelect(index)}
            style={[styles.target, index === currentIndex && styles.currentTarget]}
          >
            <View style={[styles.cell, isAnswered && styles.answeredCell]}>
              <Typography
                variant="bodyStrong"
                color={isAnswered ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {index + 1}
              </Typography>
            </View>
          </Tappable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  target: {
    width: '20%',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.md + SPACING.xs,
  },
  currentTarget: { borderColor: colors.primaryText },
  cell: {
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  answeredCell: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
