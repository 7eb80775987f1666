import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import { formatDuration } from '../../i18n/dateFormat';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import { useTabQueryOptions } from '../../store/tabVisibility';
import { useCountStreakDaysQuery } from '../progress/studyTime.endpoints';
import { openFlashcards } from './flashcardRoutes';
import { useDueCount } from './useDueCount';

const CARDS_PER_MINUTE = 4;

/** Starts "Review due" across classes. Renders nothing while no card is due. */
export function DueCardsCard(): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone } = useClock();
  const { cardCount, classCount } = useDueCount();
  const { data: streakDays = 0 } = useCountStreakDaysQuery(
    { today, timeZone },
    useTabQueryOptions(),
  );
  const isCompactScreen = useIsCompactScreen();
  if (cardCount === 0) return null;

  const title = t('flashcards.due.title', { count: cardCount });
  const subtitle = joinDetails(
    t('flashcards.due.duration', {
      duration: formatDuration(Math.ceil(cardCount / CARDS_PER_MINUTE)),
    }),
    t('flashcards.due.classes', { count: classCount }),
  );
  const isStreakVisible = streakDays > 0 && !isCompactScreen;
  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={subtitle}
        label={joinDetails(
          title,
          subtitle,
          isStreakVisible && t('progress.streak', { count: streakDays }),
        )}
        leading={<IconTile icon={Layers} />}
        trailing={
          isStreakVisible && (
            <Badge
              icon={Flame}
              tone="warning"
              label={t('flashcards.interval.days', { count: streakDays })}
            />
          )
        }
        hasChevron={!isStreakVisible}
        onPress={() => openFlashcards({})}
      />
    </ListGroup>
  );
}
