import { z } from 'zod';
import { accountSchema } from '../account/account.schemas';

const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z.string().trim().max(32),
});
export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().max(MAX_PASSWORD_LENGTH),
});
export const newPasswordSchema = z.object({ password: z.string().min(8).max(MAX_PASSWORD_LENGTH) });

export const signInResultSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;
