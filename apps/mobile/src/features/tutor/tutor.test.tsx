import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createErrorResponse } from '../../../test/device';
import { fillField, pressButtons } from '../../../test/interactions';
import { buildMaterial } from '../../../test/materials';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';

const DONE_EVENT =
  'event: done\ndata: {"text":"**Water** moves.","isCovered":true,"citations":[]}\n\n';

async function renderTutor(materialStatus = 'ready') {
  const semester = buildSemester();
  const material = buildMaterial({ classId: semester.classes[0].id, status: materialStatus });
  const device = await renderApp('/tutor', {
    records: { ...semester, materials: [material] },
    routes: { 'GET /tutor/starters': () => ({ starters: ['What is a pump?'] }) },
  });
  await advanceTime();
  return device;
}

async function sendQuestion(createResponse) {
  const { routes } = await renderTutor();
  const handleMessage = jest.fn(createResponse);
  routes['POST /tutor/messages'] = handleMessage;
  await fillField('Your question', 'what is osmosis');
  await pressButtons('Send');
  return handleMessage;
}

test.each([
  ['ready', 'What are we learning?'],
  ['uploading', 'Still reading'],
  ['processing', 'Still reading'],
  ['failed', 'Give me something to read'],
])('with one %s material, an empty chat says "%s"', async (materialStatus, expectedTitle) => {
  await renderTutor(materialStatus);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('a suggested question is sent with one press', async () => {
  const { routes } = await renderTutor();
  const handleMessage = jest.fn(() => new Response(DONE_EVENT));
  routes['POST /tutor/messages'] = handleMessage;
  await advanceTime();

  await pressButtons('What is a pump?');

  expect(handleMessage.mock.calls).toMatchObject([[{ body: { text: 'What is a pump?' } }]]);
});

test('a screen reader speaks the answer', async () => {
  await sendQuestion(() => new Response(DONE_EVENT));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Water moves.');
});

describe('a message without an answer', () => {
  test('is retried with the same id and text', async () => {
    const handleMessage = await sendQuestion(() => createErrorResponse(503, 'engine_unavailable'));

    await pressButtons('Retry');

    const [firstBody, secondBody] = handleMessage.mock.calls.map(([{ body }]) => body);
    expect(secondBody).toEqual({ ...firstBody, text: 'what is osmosis' });
  });

  test('returns to the input on Edit', async () => {
    await sendQuestion(() => createErrorResponse(403, 'class_limit_reached'));

    await pressButtons('Edit');

    expect(screen.getByDisplayValue('what is osmosis')).toBeOnTheScreen();
  });
});
