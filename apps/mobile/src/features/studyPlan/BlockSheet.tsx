import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useClock } from '../../store/ClockContext';
import { getClassLabel } from '../classes/classes.rules';
import { ITEM_TYPE_ICONS } from '../items/itemTypes';
import { useFocusTimer } from './focus/useFocusTimer';
import { formatInterval } from './formatPlan';
import { MoveBlockForm } from './MoveBlockForm';
import type { PlanBlock } from './studyPlan.rules';
import { useBlockActions } from './useBlockActions';
import { useBlockTopics } from './useBlockTopics';
import { WeakTopicsCard } from './WeakTopicsCard';

type BlockAction = (block: PlanBlock) => unknown;

interface BlockMenuProps {
  block: PlanBlock;
  onSelect: (action: BlockAction) => void;
  onMove: BlockAction;
  onClose: () => void;
}

function BlockMenu({ block, onSelect, onMove, onClose }: BlockMenuProps): ReactNode {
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

interface BlockSheetProps {
  /** Undefined hides the sheet. */
  block: PlanBlock | undefined;
  onClose: () => void;
}

export function BlockSheet({ block, onClose }: BlockSheetProps): ReactNode {
  const { t } = useTranslation();
  const { completeBlock } = useBlockActions();
  const { startTimer } = useFocusTimer();
  const [movingBlock, setMovingBlock] = useState<PlanBlock>();
  const closeMoveSheet = (): void => setMovingBlock(undefined);

  function selectAction(action: BlockAction): void {
    onClose();
    if (block) action(block);
  }

  const footer = block?.status === 'planned' && (
    <View style={layout.columns}>
      <Button
        variant="secondary"

        label={t('studyPlan.block.markDone')}
        onPress={() => selectAction(completeBlock)}
        style={layout.fill}
      />
      <Button
        icon={Play}
        label={t('studyPlan.start')}
        onPress={() => selectAction(startTimer)}
        style={layout.fill}
      />
    </View>
  );
  return (
    <>
      <Sheet
        isVisible={block !== undefined}
        title={block?.title ?? ''}
        onClose={onClose}
        footer={footer}
      >
        {block && (
          <BlockMenu
            block={block}
            onSelect={selectAction}
            onMove={setMovingBlock}
            onClose={onClose}
          />
        )}
      </Sheet>
      <Sheet
        isVisible={movingBlock !== undefined}
        title={movingBlock?.title ?? ''}
        onClose={closeMoveSheet}
      >
        {movingBlock && <MoveBlockForm block={movingBlock} onMoved={closeMoveSheet} />}
      </Sheet>
    </>
  );
}
