import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import { createTextSchema } from '../../i18n/textSchema';

const MAX_NAME_LENGTH = 60;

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
