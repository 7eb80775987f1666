import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from './errors';

const DEFAULT_MAX_BODY_BYTES = 128 * 1024;
/** More than maxPushRecords records have with every array at its maximum length. */
const MAX_VALUE_COUNT = 250_000;
const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

function countJsonValues(json: Buffer): number {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const byte = json[index];
    if (byte === BACKSLASH) index += 1;
    else if (byte === QUOTE) isInString = !isInString;
    else if (!isInString && (byte === COMMA || byte === BRACKET || byte === BRACE)) valueCount += 1;
  }
  return valueCount;
}

/** JSON.parse would block the event loop for seconds, and take 700 MB, on 10 MB of empty arrays. */
function assertWithinValueLimit(json: Buffer): void {
  const valueCount = countJsonValues(json);
  if (valueCount > MAX_VALUE_COUNT) {
    throw new ApiError(
      'request_too_large',
      `${valueCount} JSON values exceed MAX_VALUE_COUNT ${MAX_VALUE_COUNT}`,
    );
  }
}

/** Parses the body into `request.body`. */
export function readJsonBody(
  request: Request,
  response: Response,
  maxBytes = DEFAULT_MAX_BODY_BYTES,
): Promise<void> {
  const parseBody = express.json({
    limit: maxBytes,
    verify(_request, _response, json, charset) {
      if (charset !== 'utf-8')
        throw new ApiError('invalid_request', `Expected charset utf-8, got ${charset}`);
      assertWithinValueLimit(json);
    },
  });
  return promisify(parseBody)(request, response);
}
