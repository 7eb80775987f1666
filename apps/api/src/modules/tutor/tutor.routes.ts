import { searchPassages } from '../../engines/extractive/tutor/searchPassages';
import { defineRoute, type Route } from '../../http/route';
import { createPassageIndex, listScopeClassIds } from './passageIndex.service';
import { listStarters } from './starters.service';
import { streamAnswer } from './tutor.controller';
import {
  scopeQuerySchema,
  searchQuerySchema,
  searchResultsSchema,
  TUTOR_EVENT_SCHEMAS,
  tutorMessageSchema,
  tutorStartersSchema,
  tutorUsageSchema,
} from './tutor.schemas';
import { getUsage } from './usage.service';

export const tutorRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'sendTutorMessage',
      summary: 'Ask the tutor. The response has `delta` events, then one `done` or `error` event',
      method: 'post',
      path: '/tutor/messages',
      body: tutorMessageSchema,
      responseContentType: 'text/event-stream',
      eventSchemas: Object.values(TUTOR_EVENT_SCHEMAS),
    },
    ({ dependencies, user, body, response }) => streamAnswer(dependencies, user, body, response),
  ),
  defineRoute(
    {
      operationId: 'getTutorUsage',
      summary: "Get today's count of tutor messages",
      method: 'get',
      path: '/tutor/usage',
      response: tutorUsageSchema,
    },
    ({ dependencies: { database, getCurrentTime }, user }) =>
      getUsage(database, user, getCurrentTime()),
  ),
  defineRoute(
    {
      operationId: 'getTutorStarters',
      summary: 'List a few questions that the material answers',
      method: 'get',
      path: '/tutor/starters',
      query: scopeQuerySchema,
      response: tutorStartersSchema,
    },
    async ({ dependencies: { database }, user, query }) => {
      const classIds = await listScopeClassIds(database, user.id, query.classId ?? null);
      return { starters: await listStarters(database, classIds) };
    },
  ),
  defineRoute(
    {
      operationId: 'searchPassages',
      summary: 'Search the material. The last word may be incomplete',
      method: 'get',
      path: '/search',
      query: searchQuerySchema,
      response: searchResultsSchema,
    },
    async ({ dependencies: { database }, user, query }) => {
      const classIds = await listScopeClassIds(database, user.id, query.classId ?? null);
      return { results: await searchPassages(createPassageIndex(database, classIds), query.text) };
    },
  ),
];
