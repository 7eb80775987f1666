import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useListClassesQuery } from './classes.endpoints';
import { useAddClass } from './useAddClass';

export function NoClassesState({
  title,
  message,
}: {
  title?: string;
  message?: string;
}): ReactNode {
  const { t } = useTranslation();
  const addClass = useAddClass();
  const { data: classRecords = [] } = useListClassesQuery();
  const label = t(
    classRecords.length === 0 ? 'classes.empty.addFirst' : 'classes.empty.addAnother',
  );
  return (
    <EmptyState
      title={title ?? t('classes.empty.title')}
      message={message ?? t('classes.empty.message')}
      action={{ label, icon: Plus, onPress: addClass }}
    />
  );
}
