import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

export interface LlmOptions {
  baseUrl: string;
  model: string;
  apiKey?: string;
  contextTokens: number;
  timeoutMs: number;
}

export interface LlmPrompt {
  /** The system message. It never holds user text. */
  instructions: string;
  /** The user message. */
  content: string;
}

export interface LlmClient {
  contextTokens: number;
  completeText: (prompt: LlmPrompt, onDelta: (text: string) => void) => Promise<string>;
  completeJson: <Output>(
    prompt: LlmPrompt,
    schemaName: string,
    schema: z.ZodType<Output>,
  ) => Promise<Output>;
}

/** Its message never quotes the prompt or the completion, so it is safe to log. */
export class LlmError extends Error {
  override readonly name = 'LlmError';

  constructor(
    readonly reason: 'unavailable' | 'timeout' | 'truncated' | 'invalid_output',
    message: string,
  ) {
    super(message);
  }
}

/** A JSON reviver. An escape can produce NUL or an unpaired surrogate, which PostgreSQL rejects. */
function removeUnstorableCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/[\0\p{Surrogate}]/gu, '') : value;
}

export function createLlmClient({
  baseUrl,
  model,
  apiKey,
  contextTokens,
  timeoutMs,
}: LlmOptions): LlmClient {
  // The library requires a key, which a local server ignores. It retries a 429 or 5xx twice.
  const client = new OpenAI({ baseURL: baseUrl, apiKey: apiKey ?? 'none', logLevel: 'off' });

  // Always streamed: Node's fetch aborts a response that has no headers after 300 s.
  async function streamCompletion(
    { instructions, content }: LlmPrompt,
    responseFormat?: OpenAI.ResponseFormatJSONSchema,
    onDelta?: (text: string) => void,
  ): Promise<string> {
    const signal = AbortSignal.timeout(timeoutMs);
    let text = '';
    let finishReason: string | null | undefined;
    let status: unknown;
    try {
      const stream = await client.chat.completions.create(
        {
          model,
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content },
          ],
          response_format: responseFormat,
          stream: true,
        },
        { signal },
      );
      for await (const { choices } of stream) {
        const delta = choices[0]?.delta.content ?? '';
        text += delta;
        if (delta !== '') onDelta?.(delta);
        finishReason ??= choices[0]?.finish_reason;
      }
    } catch (error) {
      status = error instanceof OpenAI.APIError ? error.status : undefined;
    }

    if (finishReason === 'length' || finishReason === 'content_filter')
      throw new LlmError('truncated', `The completion ended with finish_reason ${finishReason}`);
    if (finishReason) return text;
    if (signal.aborted)
      throw new LlmError('timeout', `The completion exceeded timeoutMs ${timeoutMs}`);
    throw new LlmError(
      'unavailable',
      `The completion request failed with status ${String(status)}`,
    );
  }

  return {
    contextTokens,
    completeText: (prompt, onDelta) => streamCompletion(prompt, undefined, onDelta),
    async completeJson(prompt, schemaName, schema) {
      // llama.cpp constrains the output to the schema but does not show the schema to the model.
      const instructions = `${prompt.instructions}\n\nReply with JSON that matches this schema:\n${JSON.stringify(z.toJSONSchema(schema))}`;
      const text = await streamCompletion(
        { ...prompt, instructions },
        zodResponseFormat(schema, schemaName),
      );
      try {
        return schema.parse(JSON.parse(text, removeUnstorableCharacters));
      } catch {
        throw new LlmError('invalid_output', `The completion does not match schema ${schemaName}`);
      }
    },
  };
}
