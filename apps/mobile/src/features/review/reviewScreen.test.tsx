import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildCalendar, buildEvent } from '../../../test/iCalendar';
import { fillField, pressButtons } from '../../../test/interactions';
import { buildMaterial } from '../../../test/materials';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildDeadline, classId, semester } from '../../../test/reviews';
import { findCourseCalendar } from '../courseCalendar/courseCalendar.endpoints';
import { importCalendarLink } from '../courseCalendar/importCalendar';

function renderSyllabusReview(reviewedAt: string | null = null) {
  const material = buildMaterial({ classId, kind: 'syllabus', deadlineCount: 1, reviewedAt });
  const citation = { materialId: material.id, passageId: 'first', location: null, snippet: 'Due' };
  return renderApp(`/material/${material.id}/review`, {
    records: { ...semester, materials: [material] },
    routes: {
      [`GET /materials/${material.id}/syllabus`]: () => ({ items: [buildDeadline({ citation })] }),
    },
  });
}

describe('the row editor', () => {
  async function closeEditedRow() {
    await renderSyllabusReview();
    await pressButtons(/^Essay/);
    await fillField('Title', 'Term paper');
    await pressButtons('Close');
    await advanceTime();
  }

  test('closes without a question if nothing changed', async () => {
    await renderSyllabusReview();

    await pressButtons(/^Essay/, 'Close');
    await advanceTime();

    expect(screen.queryByText(/^(Discard your changes\?|Title)$/)).toBeNull();
  });

  test('keeps the typed text after Keep editing', async () => {
    await closeEditedRow();

    await pressButtons('Keep editing');
    await advanceTime();

    expect(screen.getByDisplayValue('Term paper')).toBeOnTheScreen();
  });

  test('leaves the row unchanged after Discard', async () => {
    await closeEditedRow();

    await pressButtons('Discard');

    expect(screen.getByText('Essay')).toBeVisible();
  });
});

describe('Undo', () => {
  test.each([null, '2027-01-20T15:00:00.000Z'])(
    "restores a syllabus's reviewedAt of %s",
    async (reviewedAt) => {
      const { server } = await renderSyllabusReview(reviewedAt);

      await pressButtons('Add 1 to calendar', 'Undo');

      expect(server.listRecords('materials')).toMatchObject([{ reviewedAt }]);
    },
  );

  test("makes a course calendar's events unreviewed again", async () => {
    const feed = buildCalendar(buildEvent('1', 'Essay [BIOL-110]', 'DTSTART;VALUE=DATE:20270212'));
    const { session } = await renderApp('/', {
      routes: { 'GET /feed.ics': () => new Response(feed) },
    });
    const id = await act(() => importCalendarLink(session, 'https://courses.example.edu/feed.ics'));
    await act(async () => router.navigate(`/course-calendar/${id}`));
    await advanceTime();

    await pressButtons('Continue', 'Add 1 to calendar', 'Undo');

    const calendar = await session.database.read((executor) => findCourseCalendar(executor, id));
    expect(calendar).toMatchObject({ reviewedEvents: [], changeCount: 1 });
  });
});
