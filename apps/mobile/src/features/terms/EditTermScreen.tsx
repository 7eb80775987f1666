import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { Term } from '../../db/records';
import { goBack } from '../../lib/navigation';
import { TermFields } from './TermFields';
import { useGetTermQuery } from './terms.endpoints';
import { termFormSchema } from './terms.rules';

function EditTermForm({ term: { id, name, startDate, endDate } }: { term: Term }): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(termFormSchema),
    mode: 'onChange',
    defaultValues: { name, startDate, endDate },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const saveTerm = handleSubmit(async (fields) => {
    if (!(await writeRecords((writer) => writer.updateRecord('terms', id, fields)))) return;
    allowLeaving();
    goBack();
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('terms.edit')} />}
      footer={
        <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={saveTerm} />
      }
    >
      <TermFields control={control} />
    </ScrollScreen>
  );
}

export function EditTermScreen(): ReactNode {
  const { termId } = useLocalSearchParams<{ termId: string }>();
  const query = useGetTermQuery(termId);
  return query.data ? <EditTermForm term={query.data} /> : <QueryFallbackScreen query={query} />;
}
