import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layer } from '../../components/Layer';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { CardFace, type CardActions } from './CardFace';
import { CARD_RADIUS, FlipCard } from './FlipCard';
import { useLatestRound } from './LatestRoundContext';
import type { Round, StudyCard } from './round.rules';

interface DeckEntry extends Pick<Round, 'flippedTo'> {
  /** Differs for each turn, so that a repeated card starts unflipped and scrolled to its top. */
  key: string;
  card: StudyCard;
}

/** Returns the first `turnCount` turns of the queue. */
function listDeckEntries({ queue, reviews, flippedTo }: Round, turnCount: number): DeckEntry[] {
  return queue.slice(0, turnCount).map(({ card }, index) => ({
    key: `${reviews.length + index}/${card.id}`,
    card,
    flippedTo: index === 0 ? flippedTo : undefined,
  }));
}

const DeckCard = memo(function DeckCard({
  flippedTo,
  ...faceProps
}: Omit<DeckEntry, 'key'> & CardActions): ReactNode {
  return (
    <FlipCard
      flippedTo={flippedTo}
      front={<CardFace {...faceProps} side="front" />}
      back={<CardFace {...faceProps} side="back" />}
    />
  );
});

/**
 * Keeps the current and the next card of `round` mounted, and shows the latest round's current
 * card. A grade thus only changes which layer is visible.
 */
export function CardDeck({ round, ...actions }: { round: Round } & CardActions): ReactNode {
  const styles = useStyles();
  const [currentEntry] = listDeckEntries(useLatestRound(), 1);
  const entriesByKey = new Map(listDeckEntries(round, 2).map((entry) => [entry.key, entry]));
  if (currentEntry) entriesByKey.set(currentEntry.key, currentEntry);
  return (
    <View style={styles.deck}>
      <View style={styles.edge} />
      {[...entriesByKey.values()].map(({ key, ...entry }) => (
        <Layer key={key} isVisible={key === currentEntry?.key} style={StyleSheet.absoluteFill}>
          <DeckCard {...entry} {...actions} />
        </Layer>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  deck: {
    flex: 1,
    marginHorizontal: SPACING.screen,
    marginTop: SPACING.xs,
    marginBottom: SPACING.lg,
  },
  edge: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: -SPACING.sm,
    height: 2 * CARD_RADIUS,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.border,
  },
}));
