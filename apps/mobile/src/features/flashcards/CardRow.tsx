import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import type { Flashcard } from '../../db/records';
import { joinDetails } from '../../i18n/joinDetails';
import { countDaysBetween, getLocalDate } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { SPACING } from '../../theme/tokens';
import { formatInterval } from './formatInterval';

interface CardRowProps {
  card: Flashcard;
  showsSchedule: boolean;
  /** Without it the card cannot be opened, so the row shows all of its text. */
  onEdit?: () => void;
}

export function CardRow({ card, showsSchedule, onEdit }: CardRowProps): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone } = useClock();
  if (!onEdit) {
    return (
      <View style={styles.fullText}>
        <Typography variant="bodyStrong">{card.front}</Typography>
        <Typography color="textSecondary">{card.back}</Typography>
      </View>
    );
  }

  function getBadge(): BadgeProps {
    if (card.firstReviewedAt === null) return { label: t('flashcards.list.new'), tone: 'success' };
    const dayCount = countDaysBetween(today, getLocalDate(card.dueAt, timeZone));
    return dayCount <= 0
      ? { label: t('flashcards.list.due'), tone: 'primary' }
      : { label: t('flashcards.list.dueIn', { interval: formatInterval(dayCount) }) };
  }

  const badge = getBadge();
  return (
    <ListRow
      title={card.front}
      label={joinDetails(card.front, card.back, badge.label)}
      trailing={showsSchedule && <Badge {...badge} />}
      onPress={onEdit}
    >
      <Typography variant="caption" color="textSecondary" numberOfLines={2}>
        {card.back}
      </Typography>
    </ListRow>
  );
}

const styles = StyleSheet.create({ fullText: { paddingVertical: SPACING.md } });
