import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import School from 'lucide-react-native/icons/school';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import { useColors } from '../../theme/theme';
import type { ColorName, Colors } from '../../theme/tokens';
import { getClassLabel } from '../classes/classes.rules';
import { ITEM_TYPE_ICONS } from '../items/itemTypes';
import type { CalendarEntry } from './calendar.rules';

const LINE_HEIGHT = 13;
const VERTICAL_INSETS = 4;
/** The alpha channel that turns a class's color into a tint. */
const TINT_ALPHA = '33';

interface TileContent {
  title: string;
  icon: LucideIcon;
  path: string;
  isCompleted: boolean;
  textColor: ColorName;
  style: ViewStyle;
}

function getTileContent(entry: CalendarEntry, colors: Colors): TileContent {
  const { classRecord } = entry;
  if (entry.kind === 'meeting')
    return {
      title: getClassLabel(classRecord),
      icon: School,
      path: `/class/${classRecord.id}`,
      isCompleted: false,
      textColor: 'text',
      style: { backgroundColor: classRecord.color + TINT_ALPHA },
    };
  if (entry.kind === 'block')
    return {
      title: entry.block.title,
      icon: Timer,
      path: `/study-plan?date=${entry.date}&blockId=${encodeURIComponent(entry.block.id)}`,
      isCompleted: entry.block.status === 'done',
      textColor: 'text',
      style: { borderWidth: 1.5, borderColor: classRecord.color, backgroundColor: colors.surface },
    };
  const isCompleted = entry.item.status === 'done';
  return {
    title: entry.item.title,
    icon: ITEM_TYPE_ICONS[entry.item.type],
    path: `/item/${entry.item.id}`,
    isCompleted,
    textColor: isCompleted ? 'textSecondary' : 'onPrimary',
    style: { backgroundColor: isCompleted ? colors.surfaceMuted : classRecord.color },
  };
}

interface EntryTileProps {
  entry: CalendarEntry;
  height: number;
  /** Shows an icon in place of the title. */
  isNarrow?: boolean;
}

const EntryTile = memo(function EntryTile({ entry, height, isNarrow }: EntryTileProps): ReactNode {
  const colors = useColors();
  const { formatDay, formatTime } = useClock();
  const { title, icon: Icon, path, isCompleted, textColor, style } = getTileContent(entry, colors);
  const lineCount = Math.floor((height - VERTICAL_INSETS) / LINE_HEIGHT);

  // Each word has its own line, so a long one is truncated instead of broken across lines.
  function renderWord(word: string, index: number): ReactNode {
    return (
      <Typography
        key={index}
        variant="small"
        color={textColor}
        numberOfLines={1}
        style={[styles.word, isCompleted && styles.completed]}
      >
        {word}
      </Typography>
    );
  }

  return (
    <Tappable
      label={joinDetails(
        title,
        entry.classRecord.name,
        formatDay(entry.date),
        formatTime(entry.time),
      )}
      onPress={() => router.navigate(path)}
      style={[styles.tile, style]}
    >
      {isNarrow ? (
        <Icon size={13} color={colors[textColor]} />
      ) : (
        title.split(/\s+/, lineCount).map(renderWord)
      )}
    </Tappable>
  );
});

interface WeekTileProps extends Omit<EntryTileProps, 'entry'> {
  entries: CalendarEntry[];
  onOpenDay: (date: string) => void;
}

/** Fills its parent with one entry, or with the count of several, which opens their day. */
export function WeekTile({ entries, onOpenDay, ...sizeProps }: WeekTileProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDay } = useClock();
  const [entry] = entries;
  if (!entry) return null;
  if (entries.length === 1) return <EntryTile entry={entry} {...sizeProps} />;

  return (
    <Tappable
      label={t('calendar.moreEntries', { entryCount: entries.length, day: formatDay(entry.date) })}
      onPress={() => onOpenDay(entry.date)}
      style={[styles.tile, { backgroundColor: colors.primarySoft }]}
    >
      <Typography variant="small" color="primaryText" numberOfLines={1} style={styles.word}>
        +{entries.length}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    paddingHorizontal: 1,
    borderRadius: 8,
    overflow: 'hidden',
  },
  word: { maxWidth: '100%', fontSize: 10, lineHeight: LINE_HEIGHT },
  completed: { textDecorationLine: 'line-through' },
});
