import { i18n } from '../../i18n/i18n';
import { createNumberSchema } from '../../i18n/numberSchema';
import { createTextSchema } from '../../i18n/textSchema';

export const MAX_TITLE_LENGTH = 200;

export const itemTitleSchema = createTextSchema(
  MAX_TITLE_LENGTH,
  i18n.t('items.fields.titleRequired'),
);
export const itemWeightSchema = createNumberSchema(0, 100);
