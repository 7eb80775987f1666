import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import type { MascotPose } from '../../components/Mascot';
import { useListPendingMaterialEntriesQuery } from '../materials/materials.endpoints';

interface SyllabusStep {
  name: 'upload' | 'processing' | 'review';
  pose: MascotPose;
  action: ButtonProps;
}

/** The next step from a class's syllabus to its deadlines. Null while it loads. */
export function useSyllabusStep(classId: string): SyllabusStep | null {
  const { t } = useTranslation();
  const { data: pendingEntries = [], isLoading } = useListPendingMaterialEntriesQuery();
  if (isLoading) return null;

  const syllabi = pendingEntries.filter(
    (entry) => entry.classId === classId && entry.kind === 'syllabus' && entry.status !== 'failed',
  );
  const readySyllabus = syllabi.find(({ status }) => status === 'ready');

  function createStep(
    name: SyllabusStep['name'],
    pose: MascotPose,
    path: string,
    icon?: ButtonProps['icon'],
  ): SyllabusStep {
    const label = t(`items.syllabusSteps.${name}.action`);
    return { name, pose, action: { label, icon, onPress: () => router.navigate(path) } };
  }

  if (readySyllabus)
    return createStep(
      'review',
      'celebrating',
      `/material/${readySyllabus.id}/review`,
      CalendarCheck,
    );
  if (syllabi.length > 0)
    return createStep('processing', 'thinking', `/class/${classId}?tab=materials`);
  return createStep('upload', 'reading', `/class/${classId}/upload?kind=syllabus`, FileUp);
}
