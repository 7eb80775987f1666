import {
  buildAttempts,
  buildCard,
  buildStudySession,
  buildStudySet,
  buildTopic,
} from '../test/studyRecords';
import { checkState } from './support/checkState';
import { test } from './support/fixtures';

test('progress', async ({ app, account }) => {
  await account.create({ tier: 'premium', classCount: 4 });
  await app.signIn(account);
  await app.selectTab('Progress');
  await checkState(app, 'progress-empty', 'No topics yet');

  const [biology, economics, history] = account.semester.classes;
  const outcomesByTopic = new Map([
    [buildTopic(biology.id, 'Glycolysis'), [true, false, false]],
    [buildTopic(biology.id, 'Osmosis'), [true, true, false]],
    [buildTopic(biology.id, 'Cell structure'), [true, true, true, true, true]],
    [buildTopic(biology.id, 'Photosynthesis'), []],
    [buildTopic(economics.id, 'Price elasticity'), [false, false, true]],
    [buildTopic(history.id, 'The Stamp Act'), [true, true, true]],
  ]);
  const topics = [...outcomesByTopic.keys()];
  const studySet = buildStudySet(biology.id);
  const minutesByDate = {
    '01-05': 95,
    '01-12': 150,
    '01-20': 120,
    '01-27': 205,
    '02-06': 180,
    '02-07': 125,
    '02-08': 120,
  };
  await account.pushChanges({
    topics,
    studySets: [studySet],
    cards: [buildCard(studySet, { topicId: topics[3].id })],
    attempts: [...outcomesByTopic].flatMap(([topic, outcomes]) => buildAttempts(topic, outcomes)),
    studySessions: Object.entries(minutesByDate).map(([date, minutes]) =>
      buildStudySession(biology.id, {
        startedAt: `2027-${date}T20:00:00.000Z`,
        durationSec: minutes * 60,
      }),
    ),
  });
  await app.syncNow();
  await checkState(app, 'progress', '3-day streak');
  await app.selectTab('Home');
  await checkState(app, 'progress-on-home', 'Needs attention');
});
