import { z } from 'zod';

const MAX_REPORTED_ISSUES = 10;
const MAX_MESSAGE_LENGTH = 1000;

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_credentials: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  class_limit_reached: 403,
  class_read_only: 403,
  premium_required: 403,
  tutor_limit_reached: 403,
  storage_limit_reached: 403,
  not_found: 404,
  parent_deleted: 409,
  material_not_ready: 409,
  request_too_large: 413,
  file_too_large: 413,
  file_unsupported: 415,
  file_empty: 422,
  file_encrypted: 422,
  message_too_long: 422,
  too_many_records: 422,
  rate_limited: 429,
  too_many_jobs: 429,
  internal_error: 500,
  billing_unavailable: 503,
  engine_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}

/** Describes a validation failure. The length does not grow with the input. */
export function formatIssues({ issues }: z.ZodError): string {
  const reportedIssues = issues.slice(0, MAX_REPORTED_ISSUES);
  return z.prettifyError({ issues: reportedIssues }).slice(0, MAX_MESSAGE_LENGTH);
}
