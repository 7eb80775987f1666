import { z } from 'zod';
import { i18n } from './i18n';

/** At most two decimals, so that "1,234" is refused instead of guessed. A decimal keypad may type a comma. */
const DECIMAL_TEXT = /^(\d+[.,]?|\d*[.,]\d{1,2})\s*%?$/;

/** A form field that is typed as text and parsed to a number, or to null if it is empty. */
export function createNumberSchema(min: number, max: number): z.ZodType<number | null, string> {
  const error = i18n.t('common.numberRange', { min, max });
  return z
    .string()
    .trim()
    .refine((text) => text === '' || DECIMAL_TEXT.test(text), error)
    .transform((text) => (text === '' ? null : Number.parseFloat(text.replace(',', '.'))))
    .pipe(z.number().min(min, error).max(max, error).nullable());
}
