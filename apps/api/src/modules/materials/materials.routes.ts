import { ApiError } from '../../http/errors';
import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { materialSchema } from '../sync/records/material.schemas';
import { readUpload, sendPart } from './materials.controller';
import { materialContentSchema, newMaterialSchema, partQuerySchema } from './materials.schemas';
import {
  createMaterial,
  describeMaterial,
  getMaterial,
  getMaterialContent,
  listParts,
  retryMaterial,
} from './materials.service';
import { uploadPart } from './upload.service';

export const materialRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'createMaterial',
      summary: 'Create a material that waits for its file',
      method: 'post',
      path: '/materials',
      body: newMaterialSchema,
      response: materialSchema,
    },
    async ({ dependencies, user, body }) =>
      describeMaterial(await createMaterial(dependencies, user.id, body)),
  ),
  defineRoute(
    {
      operationId: 'uploadMaterialFile',
      summary: 'Upload one part of a material. The last part starts processing',
      method: 'put',
      path: '/materials/:id/file',
      params: idParamsSchema,
      query: partQuerySchema,
      requestContentType: 'application/octet-stream',
      response: materialSchema,
    },
    async ({ dependencies, user, params, query, request }) => {
      const address = { userId: user.id, materialId: params.id, partIndex: query.partIndex };
      return describeMaterial(await uploadPart(dependencies, address, readUpload(request)));
    },
  ),
  defineRoute(
    {
      operationId: 'getMaterial',
      summary: 'Get a material with its processing status',
      method: 'get',
      path: '/materials/:id',
      params: idParamsSchema,
      response: materialSchema,
    },
    async ({ dependencies, user, params }) =>
      describeMaterial(await getMaterial(dependencies.database, user.id, params.id)),
  ),
  defineRoute(
    {
      operationId: 'getPassages',
      summary: "Get a material's text in reading order, and its parts",
      method: 'get',
      path: '/materials/:id/passages',
      params: idParamsSchema,
      response: materialContentSchema,
    },
    ({ dependencies, user, params }) =>
      getMaterialContent(dependencies.database, user.id, params.id),
  ),
  defineRoute(
    {
      operationId: 'downloadMaterialFile',
      summary: 'Download one part of a material. An .aac upload is served as .m4a once processed',
      method: 'get',
      path: '/materials/:id/file',
      params: idParamsSchema,
      query: partQuerySchema,
      responseContentType: 'application/octet-stream',
    },
    async ({ dependencies: { database, fileStore }, user, params, query, request, response }) => {
      const { id } = await getMaterial(database, user.id, params.id);
      const parts = await listParts(database, id);
      const part = parts.find(({ partIndex }) => partIndex === query.partIndex);
      if (!part) throw new ApiError('not_found', `Material ${id} has no part ${query.partIndex}`);
      await sendPart(fileStore, part, request, response);
    },
  ),
  defineRoute(
    {
      operationId: 'retryMaterial',
      summary: 'Resume the processing of a failed material',
      method: 'post',
      path: '/materials/:id/retry',
      params: idParamsSchema,
      response: materialSchema,
    },
    async ({ dependencies, user, params }) =>
      describeMaterial(await retryMaterial(dependencies, user.id, params.id)),
  ),
];
