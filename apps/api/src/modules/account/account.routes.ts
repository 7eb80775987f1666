import { defineRoute, type Route } from '../../http/route';
import { describeAccount } from './account.rules';
import { accountSchema, accountUpdateSchema, activeClassesSchema } from './account.schemas';
import { deleteUser, updateUser } from './account.service';
import { setActiveClasses } from './activeClasses.service';

export const accountRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getAccount',
      summary: 'Get the account with its effective tier and limits',
      method: 'get',
      path: '/me',
      response: accountSchema,
    },
    ({ dependencies, user }) => describeAccount(dependencies, user),
  ),
  defineRoute(
    {
      operationId: 'updateAccount',
      summary: 'Change the time zone or display name',
      method: 'patch',
      path: '/me',
      body: accountUpdateSchema,
      response: accountSchema,
    },
    async ({ dependencies, user, body }) =>
      describeAccount(dependencies, await updateUser(dependencies.database, user, body)),
  ),
  defineRoute(
    {
      operationId: 'deleteAccount',
      summary: 'Delete the account with its records and files',
      method: 'delete',
      path: '/me',
    },
    ({ dependencies, user }) => deleteUser(dependencies, user),
  ),
  defineRoute(
    {
      operationId: 'setActiveClasses',
      summary: 'Activate the listed classes and deactivate the others',
      method: 'put',
      path: '/me/active-classes',
      body: activeClassesSchema,
    },
    ({ dependencies, user, body }) => setActiveClasses(dependencies, user.id, body.classIds),
  ),
];
