import { fireEvent, render, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/device';
import { buildMaterial } from '../../../test/materials';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { AnswerText } from './AnswerText';
import { convertToPlainText } from './convertToPlainText';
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

async function sendRefusedQuestion(status, code) {
  const semester = buildSemester();
  const material = buildMaterial({ classId: semester.classes[0].id });
  const handleMessage = jest.fn(() => createErrorResponse(status, code));
  await renderApp('/tutor', {
    records: { ...semester, materials: [material] },
    routes: { 'POST /tutor/messages': handleMessage },
  });
  await advanceTime();
  await fireEvent.changeText(screen.getByLabelText('Your question'), 'what is osmosis');
  await pressButton('Send');
  return handleMessage;
}

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

describe('streamAnswer', () => {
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
});

describe('answer text', () => {
  test('renders an image and a link as their text, without the URL', async () => {
    await render(
      <AnswerText markdown="![A cell](https://example.com/a.png) [More](https://example.com)" />,
    );

    expect(screen.getByText('A cell')).toBeOnTheScreen();
    expect(JSON.stringify(screen.toJSON())).not.toMatch(/example\.com|Image|"link"/);
  });

  test('converts Markdown to the plain text of a flashcard', () => {
    expect(convertToPlainText('**Osmosis** costs 0 \\* ATP.\n\n- Passive\n- Slow')).toBe(
      'Osmosis costs 0 * ATP.\n• Passive\n• Slow',
    );
  });
});

describe('a message without an answer', () => {
  test('is retried with the same id and text', async () => {
    const handleMessage = await sendRefusedQuestion(503, 'engine_unavailable');

    await pressButton('Retry');

    const [firstBody, secondBody] = handleMessage.mock.calls.map(([{ body }]) => body);
    expect(secondBody).toEqual({ ...firstBody, text: 'what is osmosis' });
  });

  test('returns to the input on Edit', async () => {
    await sendRefusedQuestion(403, 'class_limit_reached');

    await pressButton('Edit');

    expect(screen.getByDisplayValue('what is osmosis')).toBeOnTheScreen();
  });
});
