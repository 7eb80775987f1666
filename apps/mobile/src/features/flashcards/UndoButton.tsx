import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { Round } from './round.rules';

export function UndoButton({ round, onPress }: { round: Round; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Undo2}
      label={t('flashcards.undo')}
      isDisabled={round.reviews.length === 0}
      onPress={onPress}
    />
  );
}
