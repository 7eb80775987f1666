import { streamAnswer } from './streamAnswer';

const DELTA_EVENT = 'event: delta\ndata: {"text":"37 °C"}\n\n';
const DONE_EVENT = 'event: done\ndata: {"text":"37 °C","isCovered":true,"citations":[]}\n\n';

/** Delivers `text` one byte at a time. */
function createConnection(text) {
  const bytes = [...new TextEncoder().encode(text)];
  const read = async () => ({
    done: bytes.length === 0,
    value: Uint8Array.from(bytes.splice(0, 1)),
  });
  return {
    services: {
      apiUrl: '',
      fetch: async () => ({ ok: true, body: { getReader: () => ({ read }) } }),
    },
  };
}

test('decodes a character that is split across chunks', async () => {
  const onDelta = jest.fn();

  await streamAnswer(createConnection(DELTA_EVENT + DONE_EVENT), {}, onDelta);

  expect(onDelta.mock.calls).toEqual([['37 °C']]);
});

test.each([
  ['network', DELTA_EVENT],
  ['engine_unavailable', 'event: error\ndata: {"code":"engine_unavailable"}\n\n'],
])('fails with %s when the stream has no answer', async (code, text) => {
  await expect(streamAnswer(createConnection(text), {}, jest.fn())).rejects.toMatchObject({
    code,
  });
});
