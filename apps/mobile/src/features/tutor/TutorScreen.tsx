import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScrollScreen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useServices } from '../../services/ServicesContext';
import { useColors } from '../../theme/theme';
import { useListClassesQuery } from '../classes/classes.endpoints';
import { ClassPickerSheet } from '../classes/ClassPickerSheet';
import { NoClassesState } from '../classes/NoClassesState';
import { useClassChoice } from '../uploads/useClassChoice';
import { Conversation } from './Conversation';
import { getTutorParams, type TutorParams } from './tutorParams';

export function TutorScreen(): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const colors = useColors();
  const query = useListClassesQuery();
  const params = useLocalSearchParams<TutorParams>();
  const navigation = useNavigation<{ setParams: (params: TutorParams) => void }>();
  const [initialThreadId] = useState(createId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const uploadChoice = useClassChoice('upload');

  const plainHeader = <TabHeader title={t('tutor.title')} />;
  if (!query.data)
    return (
      <Screen header={plainHeader}>
        <QueryFallback query={query} />
      </Screen>
    );
  if (query.data.length === 0)
    return (
      <ScrollScreen header={plainHeader}>
        <NoClassesState title={t('tutor.noClass.title')} message={t('tutor.noClass.message')} />
      </ScrollScreen>
    );

  const classRecord = query.data.find(({ id }) => id === params.classId);
  const classId = classRecord?.id ?? null;

  function addMaterial(): void {
    if (classId) router.navigate(`/class/${classId}/upload`);
    else uploadChoice.openScreen();
  }

  function startThread(threadClassId: string | null): void {
    navigation.setParams(getTutorParams(createId(), threadClassId));
  }

  const header = (
    <TabHeader title={t('tutor.title')}>
      <IconButton
        icon={RotateCcwClock}
        label={t('tutor.history.title')}
        onPress={() => router.navigate('/chats')}
      />
      <IconButton
        icon={SquarePen}
        label={t('tutor.newChat')}
        onPress={() => startThread(classRecord?.isActive ? classId : null)}
      />
    </TabHeader>
  );
  const classPicker = (
    <Chip
      label={classRecord?.name ?? t('tutor.allClasses')}
      color={classRecord?.color ?? colors.primary}
      trailingIcon={ChevronDown}
      onPress={() => setIsPickerVisible(true)}
    />
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen header={header}>
        <Conversation
          threadId={params.threadId ?? initialThreadId}
          classRecord={classRecord}
          classPicker={classPicker}
          onAddMaterial={addMaterial}
          onThreadDeleted={() => startThread(classId)}
        />
        <ClassPickerSheet
          isVisible={isPickerVisible}
          title={t('tutor.chooseClass')}
          nullOptionTitle={t('tutor.allClasses')}
          selectedId={classId}
          onSelect={(selectedId) => selectedId !== classId && startThread(selectedId)}
          onClose={() => setIsPickerVisible(false)}
        />
        {uploadChoice.classSheet}
      </Screen>
    </KeyboardAvoidingView>
  );
}
