import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { useWriteRecords } from '../../components/useWriteRecords';
import { useServices } from '../../services/ServicesContext';
import { useGetCurrentTermQuery } from '../terms/terms.endpoints';
import { useListClassesQuery } from './classes.endpoints';
import { findUnusedColor } from './classes.rules';
import { ClassForm, type ClassFields } from './ClassForm';
import { useCheckClassLimit } from './useAddClass';

export function AddClassScreen(): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(useServices().createId);
  const writeRecords = useWriteRecords();
  const checkClassLimit = useCheckClassLimit();
  const classesQuery = useListClassesQuery();
  const termQuery = useGetCurrentTermQuery();
  if (!classesQuery.data) return <QueryFallbackScreen query={classesQuery} />;
  if (!termQuery.data) return <QueryFallbackScreen query={termQuery} />;
  const termId = termQuery.data.id;

  async function saveClass(fields: ClassFields): Promise<boolean> {
    const classRecord = { ...fields, id, termId, targetGradePct: null, isActive: true };
    return (
      checkClassLimit() && writeRecords((writer) => writer.saveRecords('classes', [classRecord]))
    );
  }

  return (
    <ClassForm
      title={t('classes.add')}
      submitLabel={t('classes.add')}
      initialFields={{
        name: '',
        code: null,
        color: findUnusedColor(classesQuery.data),
        meetings: [],
      }}
      onSave={saveClass}
      onSaved={() => router.replace(`/class/${id}`)}
    />
  );
}
