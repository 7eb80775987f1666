import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { syllabusSchema } from './syllabus.schemas';
import { getSyllabus } from './syllabus.service';

export const syllabusRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getSyllabus',
      summary: 'Get the items found in a ready syllabus, in date order',
      method: 'get',
      path: '/materials/:id/syllabus',
      params: idParamsSchema,
      response: syllabusSchema,
    },
    ({ dependencies, user, params }) => getSyllabus(dependencies.database, user.id, params.id),
  ),
];
