import { errors } from '../i18n/en/errors';
import { i18n } from '../i18n/i18n';
import type { ErrorCode } from './generatedApi';

export type EndpointErrorCode = ErrorCode | 'network' | 'local_storage';

/** The error of every remote and local endpoint. */
export interface EndpointError {
  code: EndpointErrorCode;
  message: string;
}

export function getErrorCode(error: unknown): EndpointErrorCode {
  const code = (error as Partial<EndpointError> | null | undefined)?.code;
  return code && code in errors ? code : 'internal_error';
}

/** Returns the sentence that a student sees for `error`. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error)}`);
}
