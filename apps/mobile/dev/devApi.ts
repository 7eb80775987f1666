import type { Services } from '../src/services/services';

export const DEV_API_PORT = 4000;

/** Calls one of the dev server's /dev routes. */
export async function callDevRoute<Result = void>(
  services: Services,
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await services.fetch(`${services.apiUrl}/dev/${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} /dev/${path} returned ${response.status}`);
  return (response.status === 204 ? undefined : await response.json()) as Result;
}
