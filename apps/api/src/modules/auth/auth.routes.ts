import { definePublicRoute, defineRoute, type Route } from '../../http/route';
import {
  codeRequestSchema,
  codeVerificationSchema,
  loginSchema,
  newPasswordSchema,
  signInResultSchema,
} from './auth.schemas';
import { sendSignInCode, verifySignInCode } from './code.service';
import { setPassword, verifyPassword } from './password.service';
import { consumeRateLimit } from './rateLimit.service';
import { createSession, deleteSession } from './session.service';

export const authRoutes: Route[] = [
  definePublicRoute(
    {
      operationId: 'requestCode',
      summary: 'Send a sign-in code by e-mail',
      method: 'post',
      path: '/auth/magic',
      body: codeRequestSchema,
    },
    async ({ dependencies, request, body }) => {
      await consumeRateLimit(dependencies.database, 'requestCode', body.email, request.ip);
      await sendSignInCode(dependencies, body.email);
    },
  ),
  definePublicRoute(
    {
      operationId: 'verifyCode',
      summary: 'Sign in with a code, creating the account on first use',
      method: 'post',
      path: '/auth/verify',
      body: codeVerificationSchema,
      response: signInResultSchema,
    },
    async ({ dependencies, request, body }) => {
      await consumeRateLimit(dependencies.database, 'verifyCode', body.email, request.ip);
      return createSession(
        dependencies,
        await verifySignInCode(dependencies, body.email, body.code),
      );
    },
  ),
  definePublicRoute(
    {
      operationId: 'logIn',
      summary: 'Sign in with a password',
      method: 'post',
      path: '/auth/login',
      body: loginSchema,
      response: signInResultSchema,
    },
    async ({ dependencies, request, body }) => {
      await consumeRateLimit(dependencies.database, 'logIn', body.email, request.ip);
      return createSession(
        dependencies,
        await verifyPassword(dependencies.database, body.email, body.password),
      );
    },
  ),
  defineRoute(
    {
      operationId: 'logOut',
      summary: 'Revoke the Bearer token',
      method: 'post',
      path: '/auth/logout',
    },
    ({ dependencies, tokenHash }) => deleteSession(dependencies.database, tokenHash),
  ),
  defineRoute(
    {
      operationId: 'setPassword',
      summary: "Set the password and revoke the account's other tokens",
      method: 'put',
      path: '/me/password',
      body: newPasswordSchema,
    },
    async ({ dependencies, request, user, tokenHash, body }) => {
      await consumeRateLimit(dependencies.database, 'setPassword', user.email, request.ip);
      await setPassword(dependencies.database, { user, tokenHash }, body.password);
    },
  ),
];
