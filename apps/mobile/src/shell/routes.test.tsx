import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../test/accounts';
import { buildItem, buildRecord, buildSemester, TEST_TIME } from '../../test/records';
import { advanceTime, renderApp, renderSignedOut } from '../../test/renderApp';
import {
  buildAttempts,
  buildCard,
  buildQuestion,
  buildStudySet,
  buildTopic,
} from '../../test/studyRecords';

const semester = buildSemester();
const classId = semester.classes[0].id;
const exam = buildItem({ classId, type: 'exam', weightPct: 20 });
const topic = buildTopic(classId);
const studySet = buildStudySet(classId);
const material = buildRecord({
  classId,
  kind: 'syllabus',
  fileName: 'Syllabus.txt',
  mimeType: 'text/plain',
  sizeBytes: 1,
  partCount: 1,
  status: 'ready',
  createdAt: TEST_TIME,
});
const citation = {
  materialId: material.id,
  passageId: 'passage',
  location: null,
  snippet: 'Quiz 1',
};
const OPTIONS = {
  account: buildAccount('premium'),
  records: {
    ...semester,
    items: [exam],
    materials: [material],
    topics: [topic],
    studySets: [studySet],
    cards: [buildCard(studySet, { topicId: topic.id, citation })],
    questions: [buildQuestion(studySet, { topicId: topic.id })],
    attempts: buildAttempts(topic, [false, false, true]),
  },
  routes: {
    [`GET /materials/${material.id}/syllabus`]: () => ({
      items: [
        {
          title: 'Quiz 1',
          type: 'quiz',
          dueDate: null,
          dueTime: null,
          weightPct: null,
          flags: [],
          citation,
        },
      ],
    }),
    [`GET /materials/${material.id}/passages`]: () => ({
      parts: [],
      passages: [
        {
          id: 'passage',
          heading: null,
          location: null,
          text: 'Quiz 1',
          blocks: [{ type: 'paragraph', text: 'Quiz 1', boldTerms: [], location: null }],
        },
      ],
    }),
  },
};
const PARAMETERS = {
  classId,
  itemId: exam.id,
  materialId: material.id,
  studySetId: studySet.id,
  termId: semester.terms[0].id,
};

function listRouteFiles(group) {
  return readdirSync(`app/${group}`, { recursive: true }).filter((path) =>
    /(?<!_layout)\.tsx$/.test(path),
  );
}

function getUrl(routeFile) {
  const path = routeFile
    .replace(/\(tabs\)\/|\/?index\.tsx|\.tsx/g, '')
    .replace(/\[(\w+)\]/g, (_match, name) => PARAMETERS[name] ?? 'unknown');
  return path.includes(studySet.id) ? `/${path}` : `/${path}?studySetId=${studySet.id}`;
}

function expectWorkingScreen() {
  expect(screen.queryByText(/^(Something went wrong|Nothing here|That didn’t work)$/)).toBeNull();
  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(screen.getAllByRole(/button|tab/)).not.toHaveLength(0);
  expect(console.error).not.toHaveBeenCalled();
}

beforeEach(() => jest.spyOn(console, 'error').mockClear());

test.each(listRouteFiles('(app)'))('renders the signed-in route %s', async (routeFile) => {
  await renderApp(getUrl(routeFile), OPTIONS);
  await advanceTime();

  expectWorkingScreen();
});

test.each(listRouteFiles('(auth)'))('renders the signed-out route %s', async (routeFile) => {
  await renderSignedOut(getUrl(routeFile));

  expectWorkingScreen();
});

test('offers the way to Home from an unknown link', async () => {
  await renderApp('/unknown');

  expect(screen.getByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});

test('offers a restart when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const unreadableClass = { ...semester.classes[0], meetings: [null] };

  await renderApp(`/class/${classId}`, { records: { ...semester, classes: [unreadableClass] } });

  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
});
