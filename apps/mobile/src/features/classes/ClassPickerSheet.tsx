import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/IconTile';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { useActiveClasses } from './useActiveClasses';

interface ClassPickerSheetProps {
  isVisible: boolean;
  title: string;
  selectedId: string | null;
  /** The title of a first option that selects no single class. */
  nullOptionTitle: string;
  onSelect: (classId: string | null) => void;
  onClose: () => void;
}

/** Offers the active classes. */
export function ClassPickerSheet({
  selectedId,
  nullOptionTitle,
  onSelect,
  ...sheetProps
}: ClassPickerSheetProps): ReactNode {
  const activeClasses = useActiveClasses();

  function createOption(
    id: string | null,
    title: string,
    subtitle?: string | null,
    color?: string,
  ): SheetOption {
    return {
      title,
      subtitle,
      leading: <IconTile icon={LibraryBig} tone="neutral" color={color} />,
      isChecked: id === selectedId,
      onSelect: () => onSelect(id),
    };
  }

  const classOptions = activeClasses.map(({ id, name, code, color }) =>
    createOption(id, name, code, color),
  );
  return (
    <OptionSheet {...sheetProps} options={[createOption(null, nullOptionTitle), ...classOptions]} />
  );
}
