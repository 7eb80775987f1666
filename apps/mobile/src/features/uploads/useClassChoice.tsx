import { router } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { OptionSheet } from '../../components/OptionSheet';
import { useActiveClasses } from '../classes/useActiveClasses';

interface ClassChoice {
  /** Asks for the class first, unless only one is active. */
  openScreen: () => void;
  classSheet: ReactNode;
}

/** Opens a class's Upload screen or recorder from a screen that has no class. */
export function useClassChoice(screenName: 'upload' | 'record'): ClassChoice {
  const { t } = useTranslation();
  const activeClasses = useActiveClasses();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openForClass = (classId: string): void => router.push(`/class/${classId}/${screenName}`);

  function openScreen(): void {
    const [firstClass, secondClass] = activeClasses;
    if (secondClass) setIsSheetVisible(true);
    else if (firstClass) openForClass(firstClass.id);
    else router.navigate('/classes');
  }

  const classSheet = (
    <OptionSheet
      isVisible={isSheetVisible}
      title={t('uploads.chooseClass')}
      options={activeClasses.map(({ id, name, code, color }) => ({
        title: name,
        subtitle: code,
        leading: <IconTile icon={LibraryBig} color={color} />,
        onSelect: () => openForClass(id),
      }))}
      onClose={() => setIsSheetVisible(false)}
    />
  );
  return { openScreen, classSheet };
}
