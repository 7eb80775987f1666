import { createParser, type EventSourceMessage } from 'eventsource-parser';
import type {
  TutorDeltaEvent,
  TutorDoneEvent,
  TutorErrorEvent,
  TutorMessage,
} from '../../api/generatedApi';
import { RequestError, sendRequest, type ApiConnection } from '../../api/sendRequest';

/** A local model can take minutes to start its answer. */
const IDLE_TIMEOUT_MS = 120_000;

async function readAnswer(
  body: ReadableStream<Uint8Array>,
  onDelta: (text: string) => void,
): Promise<TutorDoneEvent> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const events: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (event) => void events.push(event) });
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    for (const { event, data } of events.splice(0)) {
      if (event === 'delta') onDelta((JSON.parse(data) as TutorDeltaEvent).text);
      if (event === 'done') return JSON.parse(data) as TutorDoneEvent;
      if (event === 'error') {
        const { code, message } = JSON.parse(data) as TutorErrorEvent;
        throw new RequestError(code, message);
      }
    }
  }
  throw new Error('The stream ended without a done event');
}

/** Sends `message`, and resolves with the whole answer or throws a RequestError. */
export async function streamAnswer(
  connection: ApiConnection,
  message: TutorMessage,
  onDelta: (text: string) => void,
): Promise<TutorDoneEvent> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  try {
    const { body } = await sendRequest(connection, {
      url: '/tutor/messages',
      method: 'POST',
      body: message,
      signal: controller.signal,
    });
    if (!body) throw new Error('The response has no body');
    return await readAnswer(body, (text) => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      onDelta(text);
    });
  } catch (error) {
    throw error instanceof RequestError ? error : new RequestError('network', String(error));
  } finally {
    clearTimeout(timer);
  }
}
