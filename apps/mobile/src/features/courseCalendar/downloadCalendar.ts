import type { Services } from '../../services/services';
import { CalendarError } from './calendarError';

const MAX_CALENDAR_BYTES = 5 * 1024 ** 2;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const CALENDAR_LINK = /^(?:https|webcals?):\/\/(?=[^\s/]\S*$)/i;

export function assertCalendarSize(sizeBytes: number): void {
  if (sizeBytes > MAX_CALENDAR_BYTES)
    throw new CalendarError(
      'too_large',
      `sizeBytes ${sizeBytes} exceeds MAX_CALENDAR_BYTES ${MAX_CALENDAR_BYTES}`,
    );
}

/** Returns the https URL of a pasted https: or webcal: link. */
export function parseCalendarLink(text: string): URL {
  const link = text.trim();
  if (!CALENDAR_LINK.test(link))
    throw new CalendarError('invalid_link', 'The link is not an https or webcal URL');
  try {
    return new URL(link.replace(CALENDAR_LINK, 'https://'));
  } catch {
    throw new CalendarError('invalid_link', 'The link is a malformed URL');
  }
}

function assertResponseStatus({ ok, status }: Response): void {
  const message = `The link returned status ${status}`;
  if (status === 401 || status === 403) throw new CalendarError('login_required', message);
  if (status === 429 || status >= 500) throw new CalendarError('unreachable', message);
  if (!ok) throw new CalendarError('dead_link', message);
}

async function readLimitedText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let sizeBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    sizeBytes += chunk.value.length;
    assertCalendarSize(sizeBytes);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

export async function downloadCalendar(fetch: Services['fetch'], url: string): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal, credentials: 'omit' });
    assertResponseStatus(response);
    return response.body ? await readLimitedText(response.body) : '';
  } catch (error) {
    controller.abort();
    throw error instanceof CalendarError
      ? error
      : new CalendarError('unreachable', 'The request failed or timed out');
  } finally {
    clearTimeout(timer);
  }
}
