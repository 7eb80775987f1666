import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { Mascot } from '../../components/Mascot';
import { ProgressRing } from '../../components/ProgressRing';
import { SectionHeader } from '../../components/SectionHeader';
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

/** The body of the screen that ends a round of cards, a quiz or an exam. */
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
  const topicScores = calculateTopicScores(outcomes);
  return (
    <>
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
      {topicScores.length > 0 && (
        <View>
          <SectionHeader title={t('quiz.results.byTopic')} />
          <ListGroup>
            {topicScores.map(({ topicName, ...score }) => (
              <ScoreRow
                key={topicName}
                title={topicName}
                caption={t('progress.topicScore', score)}
                score={score.fraction}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scoreCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
