import { buildAccount } from '../../../test/accounts';
import { startDevice } from '../../../test/device';
import { buildSemester, TEST_TIME } from '../../../test/records';
import { addMinutes, MINUTE_MS } from '../../lib/time';
import { createTimer, pauseTimer } from '../studyPlan/focus/focusTimer.rules';
import { focusTimerValue } from '../studyPlan/studyPlan.endpoints';
import { reconcileFocusNotification } from './reconcileReminders';

const NOW_MS = Date.parse(TEST_TIME);
const semester = buildSemester();
const block = {
  classId: semester.classes[0].id,
  title: 'Essay',
  start: TEST_TIME,
  end: addMinutes(TEST_TIME, 25),
};
const runningTimer = createTimer(block, NOW_MS);

async function startFocusTimer() {
  const device = await startDevice({ account: buildAccount('premium'), records: semester });
  const { state } = device.services.notifications;
  state.update({ permission: 'granted' });

  async function storeTimer(timer) {
    await device.session.database.write((executor) => focusTimerValue.write(executor, timer));
    await reconcileFocusNotification(device.session);
  }
  await storeTimer(runningTimer);
  return { ...device, storeTimer, getNotification: () => state.get().focusNotification };
}

test('schedules a notification for the end of a running timer', async () => {
  const { getNotification } = await startFocusTimer();

  expect(getNotification()).toMatchObject({
    fireAt: block.end,
    body: expect.stringContaining('Essay'),
  });
});

test.each([
  ['paused', pauseTimer(runningTimer, NOW_MS)],
  ['ended', createTimer(block, NOW_MS - 26 * MINUTE_MS)],
  ['discarded', null],
])('cancels the notification of a timer that is %s', async (_status, timer) => {
  const { storeTimer, getNotification } = await startFocusTimer();

  await storeTimer(timer);

  expect(getNotification()).toBeNull();
});

test('signing out cancels the notification', async () => {
  const { sessionManager, getNotification } = await startFocusTimer();

  await sessionManager.signOut();

  expect(getNotification()).toBeNull();
});
