import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { Sheet } from '../../components/Sheet';
import { BlockMenu, type BlockAction } from './BlockMenu';
import { useFocusTimer } from './focus/useFocusTimer';
import { MoveBlockForm } from './MoveBlockForm';
import type { PlanBlock } from './studyPlan.rules';
import { useBlockActions } from './useBlockActions';

interface BlockSheetProps {
  /** Undefined hides the sheet. */
  block: PlanBlock | undefined;
  onClose: () => void;
}

export function BlockSheet({ block, onClose }: BlockSheetProps): ReactNode {
  const { t } = useTranslation();
  const { completeBlock } = useBlockActions();
  const { timer, startTimer } = useFocusTimer();
  const [movingBlock, setMovingBlock] = useState<PlanBlock>();
  const closeMoveSheet = (): void => setMovingBlock(undefined);

  function selectAction(action: BlockAction): void {
    onClose();
    if (block) action(block);
  }

  function renderFooter(): ReactNode {
    if (block?.status !== 'planned') return null;
    // The timer logs its own minutes, so marking the block done as well would count them twice.
    if (timer?.block.itemId === block.itemId)
      return (
        <Button
          icon={Timer}
          label={t('studyPlan.focus.open')}
          onPress={() => selectAction(startTimer)}
        />
      );
    return (
      <ButtonPair
        secondary={{
          label: t('studyPlan.block.markDone'),
          onPress: () => selectAction(completeBlock),
        }}
        primary={{
          label: t('studyPlan.start'),
          icon: Play,
          onPress: () => selectAction(startTimer),
        }}
      />
    );
  }

  return (
    <>
      <Sheet
        isVisible={block !== undefined}
        title={block?.title ?? ''}
        onClose={onClose}
        footer={renderFooter()}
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
