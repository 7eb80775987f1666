import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useClock } from '../../store/ClockContext';
import { useGetCurrentTermQuery } from './terms.endpoints';

/** A new class would join the ended term, and its syllabus would take that term's year. */
export function TermEndedBanner(): ReactNode {
  const { t } = useTranslation();
  const { today } = useClock();
  const { data: term } = useGetCurrentTermQuery();
  if (!term || today <= term.endDate) return null;

  return (
    <Banner
      tone="primary"
      icon={PartyPopper}
      title={t('terms.ended.title', { name: term.name })}
      message={t('terms.ended.message')}
      action={{
        label: t('terms.ended.action'),
        onPress: () => router.navigate('/settings/new-term'),
      }}
    />
  );
}
