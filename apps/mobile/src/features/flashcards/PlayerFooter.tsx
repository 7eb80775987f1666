import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { Deferred } from '../../lib/Deferred';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './GradeButtons';
import type { Turn } from './round.rules';
import type { RoundActions } from './useRound';

interface PlayerFooterProps {
  turn: Turn;
  isRevealed: boolean;
  actions: RoundActions;
}

/** Keeps both sets of buttons mounted, so that a flip or a grade only changes which is displayed. */
export function PlayerFooter({ turn, isRevealed, actions }: PlayerFooterProps): ReactNode {
  const { t } = useTranslation();
  const gradeHintKey =
    turn.mode === 'scheduled' ? 'flashcards.gradeHint' : 'flashcards.practiceHint';
  return (
    <ScreenFooter>
      <Typography variant="caption" color="textSecondary" isCentered>
        {t(isRevealed ? gradeHintKey : 'flashcards.recallHint')}
      </Typography>
      <View style={!isRevealed && styles.hidden}>
        <Deferred>
          <GradeButtons turn={turn} onGrade={actions.gradeCard} />
        </Deferred>
      </View>
      <View style={isRevealed && styles.hidden}>
        <Deferred>
          <Button
            label={t('flashcards.showAnswer')}
            onPress={actions.flipCard}
            style={styles.revealButton}
          />
        </Deferred>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  revealButton: { minHeight: GRADE_BUTTON_HEIGHT },
});
