import { act, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/device';
import { fillField, pressButtons, pressControl } from '../../../test/interactions';
import { buildMaterial } from '../../../test/materials';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import {
  buildAttempts,
  buildQuestion,
  buildStudySet,
  buildTopic,
} from '../../../test/studyRecords';

const semester = buildSemester();
const classId = semester.classes[0].id;
const topic = buildTopic(classId);
const material = buildMaterial({ classId });
const sourceMaterialIds = [material.id];
const quizSet = buildStudySet(classId, { type: 'questions', sourceMaterialIds });
const summarySet = buildStudySet(classId, { type: 'summary', sourceMaterialIds, content: [] });
const records = {
  ...semester,
  materials: [material],
  topics: [topic],
  attempts: buildAttempts(topic, [false, false, false]),
  studySets: [quizSet, summarySet],
  questions: [buildQuestion(quizSet, { topicId: topic.id })],
};

/** Renders `url` with a server that fails every generation request. */
async function renderWithFailingServer(url: string) {
  const createStudySet = jest.fn(() => createErrorResponse(500, 'internal_error'));
  const device = await renderApp(url, {
    records,
    routes: {
      'POST /study-sets': createStudySet,
      [`GET /materials/${material.id}/passages`]: () => ({ passages: [], parts: [] }),
    },
  });
  await advanceTime();
  return { ...device, listRequests: () => createStudySet.mock.calls.map(([{ body }]) => body) };
}

describe('"Quiz me on this"', () => {
  test('starts the questions that have the same sources', async () => {
    await renderApp(`/study-set/${summarySet.id}`, { records });

    await pressButtons('Quiz me on this');

    expect(screen.getByText('1 / 1')).toBeVisible();
  });

  test("draws on another set's questions offline", async () => {
    const examSet = buildStudySet(classId, { type: 'practice_exam' });
    const questions = [buildQuestion(examSet, { citation: { materialId: material.id } })];
    const { services } = await renderApp(`/study-set/${summarySet.id}`, {
      records: { ...records, studySets: [summarySet, examSet], questions },
    });
    await act(async () => services.connectivity.state.update({ isOnline: false }));

    await pressButtons('Quiz me on this');

    expect(screen.getByText('1 / 1')).toBeVisible();
  });

  test('starts new questions as soon as they are generated', async () => {
    const { routes, server } = await renderApp(`/study-set/${summarySet.id}`, {
      records: { ...records, studySets: [summarySet], questions: [] },
    });
    routes['POST /study-sets'] = async ({ body }) => {
      const newSet = buildStudySet(classId, body);
      await server.pushChanges({ studySets: [newSet], questions: [buildQuestion(newSet)] });
      return { ...newSet, status: 'generating' };
    };

    await pressButtons('Quiz me on this');
    await advanceTime();

    expect(screen.getByText('1 / 1')).toBeVisible();
  });
});

test('a topic without cards opens its questions', async () => {
  await renderApp('/progress', { records });

  await pressButtons('Glycolysis, 17% · Needs attention');

  expect(screen.getByText('1 / 1')).toBeVisible();
});

test('renames a set', async () => {
  await renderApp(`/study-set/${quizSet.id}`, { records });
  await pressButtons('Rename study set');
  await fillField('Name', 'Transport');

  await pressButtons('Save');

  expect(screen.getByText('Transport')).toBeVisible();
});

test('deletes a set after confirmation', async () => {
  const { server } = await renderApp(`/study-set/${quizSet.id}`, { records });

  await pressButtons('Delete study set', 'Delete study set');

  expect(server.listRecords('studySets')).toMatchObject([{ id: summarySet.id }]);
});

describe('the study hub', () => {
  const hubUrl = `/class/${classId}?tab=study`;

  test('opens the upgrade sheet from a locked type', async () => {
    const { session } = await renderApp(hubUrl, { records });

    await pressButtons('Practice exam, Premium');

    expect(session.store.getState().upgrade.reason).toBe('studyTools');
  });

  test('requests the chosen type, sources and size', async () => {
    const { listRequests } = await renderWithFailingServer(hubUrl);
    await pressButtons('Questions');
    await pressControl('tab', '20');

    await pressButtons('Generate');

    expect(listRequests()).toEqual([
      { id: expect.any(String), classId, type: 'questions', sourceMaterialIds, size: 20 },
    ]);
  });

  test('repeats a failed request with the same id', async () => {
    const { listRequests } = await renderWithFailingServer(hubUrl);

    await pressButtons('Flashcards', 'Generate', 'Generate');

    const [{ id }, secondRequest] = listRequests();
    expect(secondRequest).toEqual({ id, classId, type: 'flashcards', sourceMaterialIds });
  });
});

describe("a material's reader", () => {
  const readerUrl = `/material/${material.id}`;

  test('generates flashcards from the material', async () => {
    const { listRequests } = await renderWithFailingServer(readerUrl);

    await pressButtons('Make flashcards');

    expect(listRequests()).toMatchObject([{ type: 'flashcards', sourceMaterialIds }]);
  });

  test('opens an existing set instead of generating it again', async () => {
    await renderWithFailingServer(readerUrl);

    await pressButtons('More', /^Summary/);

    expect(screen.getByRole('button', { name: 'Quiz me on this' })).toBeVisible();
  });
});
