import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import { createTextSchema } from '../../i18n/textSchema';

const MAX_NAME_LENGTH = 60;
const MAX_CODE_LENGTH = 20;

const meetingGroupSchema = z
  .object({
    weekdays: z.array(z.number()).min(1, i18n.t('classes.form.weekdaysRequired')),
    start: z.string(),
    end: z.string(),
  })
  .refine((group) => group.start < group.end, {
    path: ['end'],
    error: i18n.t('classes.form.endBeforeStart'),
  });

export const classFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, i18n.t('classes.form.nameRequired')),
  code: createTextSchema(MAX_CODE_LENGTH),
  color: z.string(),
  meetingGroups: z.array(meetingGroupSchema),
});
