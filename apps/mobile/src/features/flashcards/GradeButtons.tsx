import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardGrade } from '../../api/generatedApi';
import { layout } from '../../components/layout';
import { RaisedPressable } from '../../components/RaisedPressable';
import { Typography } from '../../components/Typography';
import { i18n } from '../../i18n/i18n';
import { useColors } from '../../theme/theme';
import { SPACING, TONES, type Tone } from '../../theme/tokens';
import { formatInterval } from './formatInterval';
import type { Turn } from './round.rules';
import { calculateGradeOutcomes } from './scheduling.rules';

export const GRADE_BUTTON_HEIGHT = 68;
const GRADES = ['again', 'hard', 'good', 'easy'] as const;
/** Without a schedule to change, the three correct grades would have the same effect. */
const PRACTICE_GRADES = ['again', 'good'] as const;
const TONES_BY_GRADE: Record<CardGrade, Tone> = {
  again: 'danger',
  hard: 'warning',
  good: 'success',
  easy: 'primary',
};

function listGradeOptions({
  card,
  mode,
}: Turn): { grade: CardGrade; title: string; caption: string }[] {
  if (mode !== 'scheduled') {
    return PRACTICE_GRADES.map((grade) => ({
      grade,
      title: i18n.t(`flashcards.practiceGrades.${grade}.title`),
      caption: i18n.t(`flashcards.practiceGrades.${grade}.caption`),
    }));
  }
  const outcomes = calculateGradeOutcomes(card);
  return GRADES.map((grade) => ({
    grade,
    title: i18n.t(`flashcards.grades.${grade}`),
    caption: formatInterval(outcomes[grade].intervalDays),
  }));
}

interface GradeButtonsProps {
  turn: Turn;
  onGrade: (grade: CardGrade) => void;
}

export function GradeButtons({ turn, onGrade }: GradeButtonsProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {listGradeOptions(turn).map(({ grade, title, caption }) => {
        const { fill, text, accent } = TONES[TONES_BY_GRADE[grade]];
        return (
          <RaisedPressable
            key={grade}
            label={`${title}, ${caption}`}
            onPress={() => onGrade(grade)}
            edgeColor={colors[accent]}
            surfaceStyle={{ backgroundColor: colors[fill] }}
            style={layout.fill}
          >
            <Typography variant="heading" color={text} maxFontSizeMultiplier={1.2}>
              {title}
            </Typography>
            <Typography variant="caption" color={text} maxFontSizeMultiplier={1.2}>
              {caption}
            </Typography>
          </RaisedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, minHeight: GRADE_BUTTON_HEIGHT },
});
