import { expect, test } from 'vitest';
import { startLlmServer } from '../../../test/llmServer';
import { buildSyllabusRequest } from '../../../test/syllabi';
import { createStudyEngine } from '../createStudyEngine';

const SOURCE_LINE = 'Essay 1 is due Monday, Oct 5 at 5 pm.';
const DATE = { year: null, month: 10, dayOfMonth: 5, weekday: 1 };

const llmServer = await startLlmServer();
const engine = createStudyEngine({
  LLM_BASE_URL: llmServer.baseUrl,
  LLM_MODEL: 'test-model',
  LLM_CONTEXT_TOKENS: 4096,
  LLM_TIMEOUT_MS: 10_000,
});

function buildReply(fields = {}) {
  const item = {
    title: 'Essay 1',
    type: 'assignment',
    date: DATE,
    isInferred: false,
    dueTime: '17:00',
    weightPct: null,
    source: { passage: 1, quote: SOURCE_LINE },
    ...fields,
  };
  return { content: JSON.stringify({ items: [item] }) };
}

function parseWithReply(fields, content = [SOURCE_LINE]) {
  llmServer.createReply = () => buildReply(fields);
  return engine.parseSyllabus(buildSyllabusRequest(content));
}

test("gives the model's date the term's year", async () => {
  expect(await parseWithReply({})).toMatchObject([
    { title: 'Essay 1', dueDate: '2026-10-05', dueTime: '17:00', flags: [] },
  ]);
});

test.each([
  ['weekday_mismatch', { date: { ...DATE, weekday: 5 } }],
  ['outside_term', { date: { ...DATE, year: 2025, weekday: null } }],
  ['needs_date', { date: { ...DATE, dayOfMonth: 45 } }],
  ['inferred', { isInferred: true }],
])('sets the flag %s', async (flag, fields) => {
  expect(await parseWithReply(fields)).toMatchObject([{ flags: [flag] }]);
});

test('drops an item whose quotation is not in the syllabus', async () => {
  const source = { passage: 1, quote: 'An invented line.' };

  expect(await parseWithReply({ source })).toEqual([]);
});

test('merges an item that several sections of a long syllabus repeat', async () => {
  const items = await parseWithReply({}, Array(400).fill(SOURCE_LINE));

  expect(llmServer.requests.length).toBeGreaterThan(1);
  expect(items).toHaveLength(1);
});

test('requests a schedule again in halves if its reply is truncated', async () => {
  llmServer.createReply = ({ messages }) =>
    /Essay 1.*Essay 2/.test(messages[1].content) ? { finishReason: 'length' } : buildReply();

  const items = await engine.parseSyllabus(buildSyllabusRequest([SOURCE_LINE, 'Essay 2: Nov 9']));

  expect(items).toMatchObject([{ title: 'Essay 1' }]);
});

test('keeps the syllabus out of the system message', async () => {
  await parseWithReply({});

  const [systemMessage, userMessage] = llmServer.requests[0].messages;
  expect(systemMessage.content).not.toContain(SOURCE_LINE);
  expect(userMessage.content).toContain(SOURCE_LINE);
});
