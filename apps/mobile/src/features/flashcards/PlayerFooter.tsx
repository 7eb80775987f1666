import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Layer } from '../../components/Layer';
import { ScreenFooter } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { SPACING } from '../../theme/tokens';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './GradeButtons';
import { useLatestRound } from './LatestRoundContext';
import type { Turn } from './round.rules';
import type { RoundActions } from './useRound';

function Hint({ children }: PropsWithChildren): ReactNode {
  return (
    <Typography variant="caption" color="textSecondary" isCentered>
      {children}
    </Typography>
  );
}

function StepLayers({ recall, grading }: { recall: ReactNode; grading: ReactNode }): ReactNode {
  const isRevealed = useLatestRound().flippedTo !== undefined;
  return (
    <>
      <Layer isVisible={!isRevealed} style={styles.layer}>
        {recall}
      </Layer>
      <Layer isVisible={isRevealed} style={[styles.layer, styles.overlapping]}>
        {grading}
      </Layer>
    </>
  );
}

/** Keeps both sets of buttons mounted, so that a flip or a grade only changes which is visible. */
export function PlayerFooter({ turn, actions }: { turn: Turn; actions: RoundActions }): ReactNode {
  const { t } = useTranslation();
  const recall = (
    <>
      <Hint>{t('flashcards.recallHint')}</Hint>
      <Button
        label={t('flashcards.showAnswer')}
        onPress={actions.flipCard}
        style={styles.revealButton}
      />
    </>
  );
  const grading = (
    <>
      <Hint>
        {t(turn.mode === 'scheduled' ? 'flashcards.gradeHint' : 'flashcards.practiceHint')}
      </Hint>
      <GradeButtons turn={turn} onGrade={actions.gradeCard} />
    </>
  );
  return (
    <ScreenFooter>
      <View style={styles.layers}>
        <StepLayers recall={recall} grading={grading} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row' },
  layer: { width: '100%', justifyContent: 'flex-end', gap: SPACING.sm },
  // Unlike an absolute position, this leaves the footer as tall as its taller layer.
  overlapping: { marginLeft: '-100%' },
  revealButton: { minHeight: GRADE_BUTTON_HEIGHT },
});
