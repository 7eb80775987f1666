import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { EndpointError } from './apiError';
import { RequestError, sendRequest, type ApiConnection, type ApiRequest } from './sendRequest';

const REQUEST_TIMEOUT_MS = 30_000;

const baseQuery: BaseQueryFn<ApiRequest, unknown, EndpointError> = async (request, { extra }) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await sendRequest(extra as ApiConnection, {
      ...request,
      signal: controller.signal,
    });
    return { data: response.status === 204 ? null : ((await response.json()) as unknown) };
  } catch (error) {
    return {
      error: {
        code: error instanceof RequestError ? error.code : 'network',
        message: String(error),
      },
    };
  } finally {
    clearTimeout(timer);
  }
};

/** generatedApi.ts injects the endpoints. */
export const remoteApi = createApi({
  reducerPath: 'remoteApi',
  baseQuery,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
