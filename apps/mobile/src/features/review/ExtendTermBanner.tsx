import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useWriteRecords } from '../../components/useWriteRecords';
import { formatDate } from '../../i18n/dateFormat';
import { findExtendedTerm, type ReviewContext, type ReviewRow } from './review.rules';

/** A term's suggested end is often a few days before its finals. */
export function ExtendTermBanner({
  rows,
  context,
}: {
  rows: ReviewRow[];
  context: ReviewContext;
}): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const term = findExtendedTerm(rows, context);
  if (!term) return null;

  const { id, name, endDate } = term;
  return (
    <Banner
      tone="primary"
      icon={CalendarRange}
      message={t('review.extendTerm.message', { name, date: formatDate(endDate, 'MMM d') })}
      action={{
        label: t('review.extendTerm.action'),
        onPress: () => writeRecords((writer) => writer.updateRecord('terms', id, { endDate })),
      }}
    />
  );
}
