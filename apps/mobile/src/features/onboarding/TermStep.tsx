import { zodResolver } from '@hookform/resolvers/zod';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateAccountMutation } from '../../api/generatedApi';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { MascotBubble } from '../../components/MascotBubble';
import { PickerField } from '../../components/PickerField';
import { ScrollScreen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { useWriteRecords } from '../../components/useWriteRecords';
import { getLocalDate } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { useSession } from '../../store/SessionContext';
import { TermFields } from '../terms/TermFields';
import { suggestTerm, termFormSchema } from '../terms/terms.rules';
import { getTimeZoneCity } from '../terms/timeZones.rules';
import { TimeZoneSheet } from '../terms/TimeZoneSheet';
import { SignOutButton } from './SignOutButton';

export function TermStep({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { services, setAccount } = useSession();
  const { now, deviceTimeZone } = useClock();
  const writeRecords = useWriteRecords();
  const [updateAccount, { error }] = useUpdateAccountMutation();
  const [timeZone, setTimeZone] = useState(deviceTimeZone);
  const [isTimeZoneSheetVisible, setIsTimeZoneSheetVisible] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(termFormSchema),
    mode: 'onChange',
    defaultValues: suggestTerm(getLocalDate(now, deviceTimeZone)),
  });

  const saveTerm = handleSubmit(async (term) => {
    const { data: account } = await updateAccount({ body: { timeZone } });
    if (!account) return;
    await setAccount(account);
    const isSaved = await writeRecords((writer) =>
      writer.saveRecords('terms', [{ ...term, id: services.createId() }]),
    );
    if (isSaved) onDone();
  });

  const header = (
    <TabHeader
      overline={t('onboarding.step', { stepNumber: 1 })}
      title={t('onboarding.term.title')}
    >
      <SignOutButton />
    </TabHeader>
  );
  const footer = (
    <>
      <ErrorBanner error={error} onRetry={saveTerm} />
      <Button label={t('common.continue')} isLoading={formState.isSubmitting} onPress={saveTerm} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <MascotBubble>
        <Typography>{t('onboarding.term.message')}</Typography>
      </MascotBubble>
      <TermFields control={control} />
      <PickerField
        label={t('terms.timeZone.label')}
        hint={timeZone === deviceTimeZone ? t('terms.timeZone.device') : undefined}
        icon={Globe}
        valueText={getTimeZoneCity(timeZone)}
        placeholder={t('terms.timeZone.search')}
        onPress={() => setIsTimeZoneSheetVisible(true)}
      />
      <TimeZoneSheet
        isVisible={isTimeZoneSheetVisible}
        value={timeZone}
        onSelect={setTimeZone}
        onClose={() => setIsTimeZoneSheetVisible(false)}
      />
    </ScrollScreen>
  );
}
