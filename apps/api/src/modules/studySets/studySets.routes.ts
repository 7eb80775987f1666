import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { studySetSchema } from '../sync/records/study.schemas';
import { newStudySetSchema, studySetDetailSchema } from './studySets.schemas';
import { createStudySet, getStudySetDetail, retryStudySet } from './studySets.service';

export const studySetRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'createStudySet',
      summary: 'Start generating a study set from ready materials',
      method: 'post',
      path: '/study-sets',
      body: newStudySetSchema,
      response: studySetSchema,
    },
    ({ dependencies, user, body }) => createStudySet(dependencies, user.id, body),
  ),
  defineRoute(
    {
      operationId: 'getStudySet',
      summary: 'Get a study set with its cards and questions',
      method: 'get',
      path: '/study-sets/:id',
      params: idParamsSchema,
      response: studySetDetailSchema,
    },
    ({ dependencies, user, params }) =>
      getStudySetDetail(dependencies.database, user.id, params.id),
  ),
  defineRoute(
    {
      operationId: 'retryStudySet',
      summary: 'Generate a failed study set again. A set in any other status is unchanged',
      method: 'post',
      path: '/study-sets/:id/retry',
      params: idParamsSchema,
      response: studySetSchema,
    },
    ({ dependencies, user, params }) => retryStudySet(dependencies, user.id, params.id),
  ),
];
