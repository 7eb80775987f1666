import { createStudyTimer } from './studyTimer';

/** Calls each timer method at its second, and returns the saved sessions' durations. */
function runTimer(calls: [number, 'start' | 'recordActivity' | 'stop'][]) {
  let nowSec = 0;
  const durationsById = new Map();
  const timer = createStudyTimer(
    { createId: () => crypto.randomUUID(), getCurrentTime: () => new Date(nowSec * 1000) },
    ({ id, durationSec }) => durationsById.set(id, durationSec),
  );
  timer.start();
  for (const [timeSec, method] of calls) {
    nowSec = timeSec;
    timer[method]();
  }
  return [...durationsById.values()];
}

test('continuous activity is one session', () => {
  expect(
    runTimer([
      [60, 'recordActivity'],
      [200, 'recordActivity'],
      [210, 'stop'],
    ]),
  ).toEqual([210]);
});

test('an idle gap is not counted', () => {
  expect(
    runTimer([
      [20, 'recordActivity'],
      [1000, 'recordActivity'],
      [1030, 'stop'],
    ]),
  ).toEqual([20, 30]);
});

test('time in the background is not counted', () => {
  expect(
    runTimer([
      [20, 'stop'],
      [50, 'recordActivity'],
      [80, 'start'],
      [110, 'stop'],
    ]),
  ).toEqual([20, 30]);
});

test('a killed app keeps the time up to its latest save', () => {
  expect(
    runTimer([
      [5, 'recordActivity'],
      [45, 'recordActivity'],
      [50, 'recordActivity'],
    ]),
  ).toEqual([45]);
});

test('a screen that is closed at once logs nothing', () => {
  expect(runTimer([[2, 'stop']])).toEqual([]);
});

test('a clock that is set back gives no negative duration', () => {
  expect(
    runTimer([
      [20, 'recordActivity'],
      [-3600, 'stop'],
    ]),
  ).toEqual([20]);
});
