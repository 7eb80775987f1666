import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { SPACING } from '../../theme/tokens';
import { getScoreTone } from './mastery.rules';

interface ScoreRowProps {
  title: string;
  caption: string;
  /** From 0 to 1. */
  score: number;
  onPress?: () => void;
}

/** A row of a ListGroup, with a bar whose color follows the score. */
export function ScoreRow({ title, caption, score, onPress }: ScoreRowProps): ReactNode {
  const content = (
    <>
      <View style={layout.rowBetween}>
        <Typography variant="bodyStrong" numberOfLines={2} style={layout.fill}>
          {title}
        </Typography>
        <Typography
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          style={styles.caption}
        >
          {caption}
        </Typography>
      </View>
      <View aria-hidden>
        <ProgressBar label={title} value={score} tone={getScoreTone(score)} />
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable label={`${title}, ${caption}`} onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: 14 },
  caption: { maxWidth: '58%', textAlign: 'right' },
});
