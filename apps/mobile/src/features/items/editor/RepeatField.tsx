import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/DateTimeField';
import { addDays, WEEK_DAYS } from '../../../lib/time';
import { useGetCurrentTermQuery } from '../../terms/terms.endpoints';
import { getSeriesTitle } from '../seriesTitle';
import { countSeriesItems, type ItemFormMethods } from './itemForm.rules';

/** Renders nothing until the form has a due date. */
export function RepeatField({ form: { control } }: { form: ItemFormMethods }): ReactNode {
  const { t } = useTranslation();
  const { data: term } = useGetCurrentTermQuery();
  const [title, type, dueDate] = useWatch({ control, name: ['title', 'type', 'dueDate'] });
  const { field, fieldState } = useController({ control, name: 'repeatUntil' });
  if (dueDate === null) return null;

  const secondDueDate = addDays(dueDate, WEEK_DAYS);
  const itemCount = countSeriesItems({ dueDate, repeatUntil: field.value });
  const seriesTitle = title.trim() || t(`items.types.${type}`);
  const hint =
    itemCount > 1
      ? t('items.fields.repeatPreview', {
          itemCount,
          firstTitle: getSeriesTitle(seriesTitle, 0),
          lastTitle: getSeriesTitle(seriesTitle, itemCount - 1),
        })
      : t('items.fields.repeatHint');

  return (
    <DateTimeField
      mode="date"
      label={t('items.fields.repeatUntil')}
      hint={hint}
      error={fieldState.error?.message}
      value={field.value}
      suggestedValue={term && term.endDate > secondDueDate ? term.endDate : secondDueDate}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}
