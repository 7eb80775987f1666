import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function AddMaterialButton({ classId }: { classId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('materials.add')}
      icon={Plus}
      onPress={() => router.navigate(`/class/${classId}/upload`)}
    />
  );
}
