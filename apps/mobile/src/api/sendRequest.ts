import type { Services } from '../services/services';
import type { EndpointError, EndpointErrorCode } from './apiError';

export interface ApiConnection {
  services: Pick<Services, 'apiUrl' | 'fetch'>;
  /** Absent before sign-in. */
  token?: string;
  onUnauthorized?: () => void;
}

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, string | number | undefined>;
  body?: unknown;
  signal?: AbortSignal;
}

export class RequestError extends Error implements EndpointError {
  constructor(
    readonly code: EndpointErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/**
 * Converts a non-2xx response to an error, and ends the session if the API refused the token. A
 * body in another format comes from a proxy or a captive portal, and counts as a network error.
 */
export function handleErrorResponse(
  connection: ApiConnection,
  status: number,
  bodyText: string,
): RequestError {
  try {
    const { code, message } = (JSON.parse(bodyText) as { error: EndpointError }).error;
    if (code === 'unauthorized') connection.onUnauthorized?.();
    return new RequestError(code, message);
  } catch {
    return new RequestError('network', `The response with status ${status} has no error object`);
  }
}

/** Returns a 2xx response with its body unread, or throws a RequestError. */
export async function sendRequest(
  connection: ApiConnection,
  { url, method = 'GET', params = {}, body, signal }: ApiRequest,
): Promise<Response> {
  const { services, token } = connection;
  const queryEntries = Object.entries(params).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  const query = queryEntries.length > 0 ? `?${new URLSearchParams(queryEntries).toString()}` : '';
  const headers = {
    'content-type': 'application/json',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  try {
    const response = await services.fetch(services.apiUrl + url + query, {
      method,
      headers,
      body: JSON.stringify(body),
      signal,
    });
    if (!response.ok) throw handleErrorResponse(connection, response.status, await response.text());
    return response;
  } catch (error) {
    throw error instanceof RequestError
      ? error
      : new RequestError('network', `${method} ${url} failed: ${String(error)}`);
  }
}
