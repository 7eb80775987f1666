import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { ApiError } from './errors';

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser report a malformed request with a 4xx `status`.
  if (
    error instanceof Error &&
    'status' in error &&
    ('expose' in error || error instanceof URIError)
  ) {
    return new ApiError(
      error.status === 413 ? 'request_too_large' : 'invalid_request',
      error.message,
    );
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express identifies an error handler by its arity.
  return (error: unknown, request, response, _next) => {
    const { status, code, message } = convertToApiError(error);
    if (code === 'internal_error') logger.error({ error, path: request.path }, 'Request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: { code, message } });
  };
}
