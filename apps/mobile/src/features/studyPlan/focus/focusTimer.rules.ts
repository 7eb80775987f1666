import { addMinutes, MINUTE_MS } from '../../../lib/time';
import { getBlockMinutes, type PlanBlock } from '../studyPlan.rules';

export const EXTENSION_MINUTES = 15;

/** Holds timestamps instead of a counter, so that it keeps running while the app is closed. */
export interface FocusTimer {
  block: PlanBlock;
  startedAtMs: number;
  durationMs: number;
  /** The time that had elapsed at the latest pause. */
  accumulatedMs: number;
  /** Null while paused. */
  resumedAtMs: number | null;
}

export function createTimer(block: PlanBlock, nowMs: number): FocusTimer {
  const durationMs = getBlockMinutes(block) * MINUTE_MS;
  return { block, startedAtMs: nowMs, durationMs, accumulatedMs: 0, resumedAtMs: nowMs };
}

/** Stops at `durationMs`, so that a forgotten timer logs no more than was planned. */
export function getElapsedMs(timer: FocusTimer, nowMs: number): number {
  const runningMs = Math.max(0, nowMs - (timer.resumedAtMs ?? nowMs));
  return Math.min(timer.durationMs, timer.accumulatedMs + runningMs);
}

export function getTimerStatus(timer: FocusTimer, nowMs: number): 'running' | 'paused' | 'ended' {
  if (getElapsedMs(timer, nowMs) === timer.durationMs) return 'ended';
  return timer.resumedAtMs === null ? 'paused' : 'running';
}

/** Returns null while the timer is paused. */
export function getEndTimeMs({
  durationMs,
  accumulatedMs,
  resumedAtMs,
}: FocusTimer): number | null {
  return resumedAtMs === null ? null : resumedAtMs + durationMs - accumulatedMs;
}

export function pauseTimer(timer: FocusTimer, nowMs: number): FocusTimer {
  return { ...timer, accumulatedMs: getElapsedMs(timer, nowMs), resumedAtMs: null };
}

export function resumeTimer(timer: FocusTimer, nowMs: number): FocusTimer {
  return { ...pauseTimer(timer, nowMs), resumedAtMs: nowMs };
}

export function extendTimer(timer: FocusTimer, nowMs: number): FocusTimer {
  const durationMs = timer.durationMs + EXTENSION_MINUTES * MINUTE_MS;
  return { ...resumeTimer(timer, nowMs), durationMs };
}

/** Spans the whole minutes spent, without pauses. Returns null if they round to 0. */
export function getLoggedInterval(
  timer: FocusTimer,
  nowMs: number,
): { start: string; end: string } | null {
  const minutes = Math.round(getElapsedMs(timer, nowMs) / MINUTE_MS);
  const start = new Date(timer.startedAtMs - (timer.startedAtMs % MINUTE_MS)).toISOString();
  return minutes === 0 ? null : { start, end: addMinutes(start, minutes) };
}
