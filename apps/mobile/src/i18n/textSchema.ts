import { z } from 'zod';
import { i18n } from './i18n';

/** A trimmed form field. With `requiredMessage`, it must not be empty. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z.string().trim().max(maxLength, i18n.t('common.tooLong', { maxLength }));
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}
