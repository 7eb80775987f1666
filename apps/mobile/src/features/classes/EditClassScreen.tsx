import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { useWriteRecords } from '../../components/useWriteRecords';
import { goBack } from '../../lib/navigation';
import { useGetClassQuery } from './classes.endpoints';
import { ClassForm } from './ClassForm';

export function EditClassScreen(): ReactNode {
  const { t } = useTranslation();
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const writeRecords = useWriteRecords();
  const query = useGetClassQuery(classId);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  if (!query.data.isActive) return <Redirect href={`/class/${classId}`} />;

  return (
    <ClassForm
      title={t('classes.edit')}
      submitLabel={t('common.save')}
      initialFields={query.data}
      deletableClass={query.data}
      onSave={(fields) => writeRecords((writer) => writer.updateRecord('classes', classId, fields))}
      onSaved={goBack}
    />
  );
}
