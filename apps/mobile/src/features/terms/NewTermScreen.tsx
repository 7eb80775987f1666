import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { MascotBubble } from '../../components/MascotBubble';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { useShowToast } from '../../components/ToastProvider';
import { Typography } from '../../components/Typography';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { Term } from '../../db/records';
import { useAsyncAction } from '../../lib/useAsyncAction';
import { useClock } from '../../store/ClockContext';
import { useSession } from '../../store/SessionContext';
import { useActiveClasses } from '../classes/useActiveClasses';
import { saveActiveClasses } from '../upgrade/activeClasses';
import { TermFields } from './TermFields';
import { useGetCurrentTermQuery } from './terms.endpoints';
import { suggestNextTerm, termFormSchema, type TermFormValues } from './terms.rules';

function NewTermForm({ currentTerm }: { currentTerm: Term }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { today } = useClock();
  const writeRecords = useWriteRecords();
  const showToast = useShowToast();
  const hasActiveClass = useActiveClasses().length > 0;
  const [id] = useState(session.services.createId);
  /** Set while the question about the current classes is open. */
  const [pendingFields, setPendingFields] = useState<TermFormValues | null>(null);
  // The term that starts last is the current one, so an earlier term could never be used.
  const schema = termFormSchema.refine(({ startDate }) => startDate > currentTerm.startDate, {
    path: ['startDate'],
    error: t('terms.tooEarly', { name: currentTerm.name }),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: suggestNextTerm(currentTerm.endDate, today),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function startTerm(fields: TermFormValues): Promise<void> {
    setPendingFields(null);
    if (!(await writeRecords((writer) => writer.saveRecords('terms', [{ ...fields, id }])))) return;
    showToast({ message: t('terms.started', { name: fields.name }) });
    allowLeaving();
    router.dismissTo('/classes');
  }

  const deactivation = useAsyncAction(async (fields: TermFormValues) => {
    await saveActiveClasses(session, []);
    await startTerm(fields);
  });
  const submitForm = handleSubmit((fields) =>
    hasActiveClass ? setPendingFields(fields) : startTerm(fields),
  );

  const answerButtons = pendingFields && (
    <>
      <ErrorBanner error={deactivation.error} />
      <Button
        label={t('terms.previous.deactivate')}
        isLoading={deactivation.isRunning}
        onPress={() => deactivation.runAction(pendingFields)}
      />
      <Button
        variant="secondary"
        label={t('terms.previous.keep')}
        isDisabled={deactivation.isRunning}
        onPress={() => startTerm(pendingFields)}
      />
    </>
  );
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('terms.newTitle')} />}
      footer={<Button label={t('terms.start')} onPress={submitForm} />}
    >
      <MascotBubble>
        <Typography>{t('terms.newMessage')}</Typography>
      </MascotBubble>
      <TermFields control={control} />
      <Sheet
        isVisible={pendingFields !== null}
        title={t('terms.previous.title')}
        onClose={() => setPendingFields(null)}
        footer={answerButtons}
      >
        <Typography color="textSecondary">{t('terms.previous.message')}</Typography>
      </Sheet>
    </ScrollScreen>
  );
}

export function NewTermScreen(): ReactNode {
  const query = useGetCurrentTermQuery();
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return <NewTermForm currentTerm={query.data} />;
}
