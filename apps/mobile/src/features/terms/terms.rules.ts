import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import { createTextSchema } from '../../i18n/textSchema';
import { addDays } from '../../lib/time';

const MAX_NAME_LENGTH = 60;
/** Skips the rest of a season that a term ends a few weeks early. */
const NEXT_TERM_OFFSET_DAYS = 30;

/** Typical US semesters as MM-DD. Each is suggested until shortly before it ends. */
const SEASONS = [
  { name: 'spring', start: '01-11', end: '05-14', suggestedUntil: '05-01' },
  { name: 'summer', start: '05-24', end: '08-13', suggestedUntil: '07-15' },
  { name: 'fall', start: '08-24', end: '12-18', suggestedUntil: '12-05' },
] as const;

export const termFormSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH, i18n.t('terms.nameRequired')),
    startDate: z.string(),
    endDate: z.string(),
  })
  .refine((term) => term.startDate <= term.endDate, {
    path: ['endDate'],
    error: i18n.t('terms.endBeforeStart'),
  });

export type TermFormValues = z.infer<typeof termFormSchema>;

export function suggestTerm(today: string): TermFormValues {
  const currentSeason = SEASONS.find(({ suggestedUntil }) => today.slice(5) < suggestedUntil);
  const { name, start, end } = currentSeason ?? SEASONS[0];
  const year = Number(today.slice(0, 4)) + (currentSeason ? 0 : 1);
  return {
    name: i18n.t(`terms.suggestedName.${name}`, { year }),
    startDate: `${year}-${start}`,
    endDate: `${year}-${end}`,
  };
}

/** The suggestion starts after `currentEndDate`, also where terms do not follow SEASONS. */
export function suggestNextTerm(currentEndDate: string, today: string): TermFormValues {
  const dateInNextTerm = addDays(currentEndDate, NEXT_TERM_OFFSET_DAYS);
  const term = suggestTerm(today > dateInNextTerm ? today : dateInNextTerm);
  return term.startDate > currentEndDate
    ? term
    : { ...term, startDate: addDays(currentEndDate, 1) };
}
