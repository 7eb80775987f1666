import { z } from 'zod';
import { i18n } from '../../i18n/i18n';

export const emailSchema = z
  .string()
  .trim()
  .check(z.email(i18n.t('auth.invalidEmail')));
