import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import { createTextSchema } from '../../i18n/textSchema';

const MAX_FRONT_LENGTH = 1000;
const MAX_BACK_LENGTH = 4000;
const MAX_TOPIC_LENGTH = 120;

export const cardFormSchema = z.object({
  front: createTextSchema(MAX_FRONT_LENGTH, i18n.t('flashcards.editor.frontRequired')),
  back: createTextSchema(MAX_BACK_LENGTH, i18n.t('flashcards.editor.backRequired')),
  topicName: createTextSchema(MAX_TOPIC_LENGTH),
});

export type CardFormValues = z.infer<typeof cardFormSchema>;
