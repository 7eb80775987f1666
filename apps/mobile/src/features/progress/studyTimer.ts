import type { StudySession } from '../../db/records';
import { MINUTE_MS } from '../../lib/time';
import type { Services } from '../../services/services';

/** A longer gap between two actions is not study time. */
const IDLE_TIMEOUT_MS = 3 * MINUTE_MS;
/** Bounds the recorded time that a killed app loses. */
const SAVE_INTERVAL_MS = 15_000;

type TimedSession = Pick<StudySession, 'id' | 'startedAt' | 'durationSec'>;

interface OpenSession {
  id: string;
  startMs: number;
  endMs: number;
  savedEndMs: number | null;
}

interface StudyTimer {
  start: () => void;
  recordActivity: () => void;
  stop: () => void;
}

/** Measures uninterrupted study sessions. `onSave` receives the same id again as a session grows. */
export function createStudyTimer(
  { createId, getCurrentTime }: Pick<Services, 'createId' | 'getCurrentTime'>,
  onSave: (session: TimedSession) => void,
): StudyTimer {
  let openSession: OpenSession | null = null;

  function createSession(): OpenSession {
    const nowMs = getCurrentTime().getTime();
    return { id: createId(), startMs: nowMs, endMs: nowMs, savedEndMs: null };
  }

  function saveSession(session: OpenSession): void {
    session.savedEndMs = session.endMs;
    onSave({
      id: session.id,
      startedAt: new Date(session.startMs).toISOString(),
      durationSec: Math.round((session.endMs - session.startMs) / 1000),
    });
  }

  /** Returns false, and changes nothing, after an idle gap or after the clock was set back. */
  function extendSession(session: OpenSession): boolean {
    const gapMs = getCurrentTime().getTime() - session.endMs;
    if (gapMs < 0 || gapMs > IDLE_TIMEOUT_MS) return false;
    session.endMs += gapMs;
    return true;
  }

  function stop(): void {
    if (!openSession) return;
    extendSession(openSession);
    const { startMs, endMs, savedEndMs } = openSession;
    // A screen that was closed at once, without any action, must not extend the streak.
    if (savedEndMs !== null || endMs - startMs >= SAVE_INTERVAL_MS) saveSession(openSession);
    openSession = null;
  }

  function start(): void {
    stop();
    openSession = createSession();
  }

  function recordActivity(): void {
    if (!openSession) return;
    if (!extendSession(openSession)) start();
    const { endMs, savedEndMs } = openSession;
    if (savedEndMs === null || endMs - savedEndMs >= SAVE_INTERVAL_MS) saveSession(openSession);
  }

  return { start, recordActivity, stop };
}
