import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { GroupedList } from '../../components/GroupedList';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { ProgressRing } from '../../components/ProgressRing';
import { Typography } from '../../components/Typography';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import { useColors } from '../../theme/theme';
import { SPACING, TONES } from '../../theme/tokens';
import { getScoreTone } from './mastery.rules';
import { ScoreRow } from './ScoreRow';
import { calculateScore, calculateTopicScores, type Outcome } from './scores.rules';

interface ScoreSummaryProps {
  title: string;
  scoreText: string;
  caption: string;
  outcomes: Outcome[];
}

/** The scrolling body of the screen that ends a round of cards, a quiz or an exam. */
export function ScoreSummary({
  title,
  scoreText,
  caption,
  outcomes,
}: ScoreSummaryProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const mascotSize = useIsCompactScreen() ? 84 : 150;
  const { fraction } = calculateScore(outcomes);
  const tone = getScoreTone(fraction);
  const rows = calculateTopicScores(outcomes).map((score) => ({ ...score, id: score.topicName }));
  const listHeader = (
    <View style={styles.header}>
      <View style={layout.center}>
        <Mascot pose={tone === 'success' ? 'celebrating' : 'reading'} size={mascotSize} />
        <Typography variant="display" role="heading" isCentered>
          {title}
        </Typography>
      </View>
      <Card style={styles.scoreCard}>
        <ProgressRing
          label={scoreText}
          value={fraction}
          color={colors[TONES[tone].accent]}
          size={82}
        />
        <View style={layout.fill}>
          <Typography variant="title">{scoreText}</Typography>
          <Typography variant="caption" color="textSecondary" numberOfLines={3}>
            {caption}
          </Typography>
        </View>
      </Card>
    </View>
  );
  return (
    <GroupedList
      ListHeaderComponent={listHeader}
      sections={[{ key: 'topics', title: t('quiz.results.byTopic'), rows }]}
      renderRow={({ id, topicName, ...score }) => (
        <ScoreRow
          title={topicName}
          caption={t('progress.topicScore', score)}
          score={score.fraction}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  scoreCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
