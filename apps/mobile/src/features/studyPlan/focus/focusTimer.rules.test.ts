import { MINUTE_MS } from '../../../lib/time';
import {
  createTimer,
  extendTimer,
  getElapsedMs,
  getEndTimeMs,
  getLoggedInterval,
  pauseTimer,
  resumeTimer,
} from './focusTimer.rules';

const START_MS = Date.parse('2027-02-09T15:00:20.000Z');
const getTimeAfter = (minutes: number) => START_MS + minutes * MINUTE_MS;
const hourTimer = createTimer(
  { start: '2027-02-09T21:00:00.000Z', end: '2027-02-09T22:00:00.000Z' },
  START_MS,
);

test('logs the minutes spent from the real start, without pauses', () => {
  const timer = resumeTimer(pauseTimer(hourTimer, getTimeAfter(10)), getTimeAfter(30));

  expect(getLoggedInterval(timer, getTimeAfter(45))).toEqual({
    start: '2027-02-09T15:00:00.000Z',
    end: '2027-02-09T15:25:00.000Z',
  });
});

test('a forgotten timer stops at the length of its block', () => {
  expect(getElapsedMs(hourTimer, getTimeAfter(600))).toBe(60 * MINUTE_MS);
});

test('an extension counts from the time that it is requested', () => {
  const timer = extendTimer(hourTimer, getTimeAfter(100));

  expect(getElapsedMs(timer, getTimeAfter(105))).toBe(65 * MINUTE_MS);
});

test('logs nothing for a few seconds', () => {
  expect(getLoggedInterval(hourTimer, getTimeAfter(0.2))).toBeNull();
});

test('a paused timer has no end time', () => {
  expect(getEndTimeMs(pauseTimer(hourTimer, getTimeAfter(10)))).toBeNull();
});

test('a pause delays the end time by its length', () => {
  const timer = resumeTimer(pauseTimer(hourTimer, getTimeAfter(10)), getTimeAfter(30));

  expect(getEndTimeMs(timer)).toBe(getTimeAfter(80));
});
