import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { useClock } from '../../store/ClockContext';
import { getClassLabel } from '../classes/classes.rules';
import { ITEM_TYPE_ICONS } from '../items/itemTypes';
import { formatInterval } from './formatPlan';
import type { PlanBlock } from './studyPlan.rules';
import { useBlockActions } from './useBlockActions';
import { useBlockTopics } from './useBlockTopics';
import { WeakTopicsCard } from './WeakTopicsCard';

export type BlockAction = (block: PlanBlock) => unknown;

interface BlockMenuProps {
  block: PlanBlock;
  onSelect: (action: BlockAction) => void;
  onMove: BlockAction;
  onClose: () => void;
}

export function BlockMenu({ block, onSelect, onMove, onClose }: BlockMenuProps): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const listTopics = useBlockTopics();
  const { skipBlock, resetBlock } = useBlockActions();
  const { classId, classRecord, itemId, itemTitle, itemType, dueAt, status } = block;
  const isPlanned = status === 'planned';

  return (
    <>
      <View style={layout.row}>
        <Badge label={getClassLabel(classRecord)} color={classRecord.color} style={layout.shrink} />
        <Typography variant="label" color="textSecondary" style={layout.shrink}>
          {`${clock.formatDay(block.date)}, ${formatInterval(block, clock)}`}
        </Typography>
      </View>
      {isPlanned && (
        <WeakTopicsCard classId={classId} topics={listTopics(block)} onOpened={onClose} />
      )}
      <ListGroup>
        {isPlanned && (
          <ListRow
            title={t('studyPlan.block.move')}
            leading={<IconTile icon={CalendarClock} />}
            onPress={() => onSelect(onMove)}
          />
        )}
        {isPlanned && (
          <ListRow
            title={t('studyPlan.block.skip')}
            leading={<IconTile icon={SkipForward} />}
            onPress={() => onSelect(skipBlock)}
          />
        )}
        {block.isStored && (
          <ListRow
            title={t(`studyPlan.block.reset.${status}`)}
            leading={<IconTile icon={Undo2} />}
            onPress={() => onSelect(resetBlock)}
          />
        )}
        {itemTitle !== null && itemType !== null && (
          <ListRow
            title={itemTitle}
            subtitle={dueAt && t('studyPlan.due', { time: clock.formatInstant(dueAt) })}
            leading={<IconTile icon={ITEM_TYPE_ICONS[itemType]} color={classRecord.color} />}
            hasChevron
            onPress={() => onSelect(() => router.navigate(`/item/${itemId}`))}
          />
        )}
      </ListGroup>
    </>
  );
}
