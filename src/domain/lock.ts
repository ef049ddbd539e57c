import { MINUTE_MS } from './days';
import type { Settings } from './settings';

export const GRACE_PERIODS_SEC = [0, 60, 300] as const;

/** The minimum timeout while a system prompt or panel covers the app, even with no grace period. */
const SYSTEM_OVERLAY_TIMEOUT_MS = MINUTE_MS;

/** Android's passcode activity returns its result shortly before the app becomes active. */
const PROMPT_DISMISSAL_TIMEOUT_MS = 2000;

type AppState = 'active' | 'inactive' | 'background';
export type PromptEvent = 'promptOpened' | 'promptClosed' | 'authenticated';
export type LockEvent = AppState | PromptEvent;

type LockSettings = Pick<Settings, 'lockEnabled' | 'lockGraceSec'>;

/** Both are needed: the wall clock can be set back, and the monotonic clock pauses during sleep. */
interface Timestamp {
  wallMs: number;
  monotonicMs: number;
}

interface Timeout {
  startedAt: Timestamp;
  durationMs: number;
}

export interface LockState {
  /** `covered` ends when the app becomes active; `locked` ends only on `authenticated`. */
  status: 'unlocked' | 'covered' | 'locked';
  appState: AppState;
  openPromptCount: number;
  /** One for each event since the app was last active. The app locks when any of them expires. */
  timeouts: readonly Timeout[];
}

export const createLockState = ({ lockEnabled }: LockSettings, appState: AppState): LockState => ({
  status: lockEnabled ? 'locked' : 'unlocked',
  appState,
  openPromptCount: 0,
  timeouts: [],
});

function hasExpired({ startedAt, durationMs }: Timeout, now: Timestamp): boolean {
  const wallElapsedMs = now.wallMs - startedAt.wallMs;
  const monotonicElapsedMs = now.monotonicMs - startedAt.monotonicMs;
  if (durationMs === 0 || wallElapsedMs < 0) return true;
  return Math.max(wallElapsedMs, monotonicElapsedMs) > durationMs;
}

function applyEvent(state: LockState, event: LockEvent): LockState {
  switch (event) {
    case 'promptOpened':
      return { ...state, openPromptCount: state.openPromptCount + 1 };
    case 'promptClosed':
      return { ...state, openPromptCount: Math.max(0, state.openPromptCount - 1) };
    case 'authenticated':
      return { ...state, status: 'unlocked', timeouts: [] };
    default:
      return { ...state, appState: event };
  }
}

function getMinimumTimeoutMs({ appState, openPromptCount }: LockState, event: LockEvent): number {
  if (appState === 'inactive' || openPromptCount > 0) return SYSTEM_OVERLAY_TIMEOUT_MS;
  return event === 'promptClosed' ? PROMPT_DISMISSAL_TIMEOUT_MS : 0;
}

export function reduceLockState(
  previousState: LockState,
  event: LockEvent,
  now: Timestamp,
  { lockEnabled, lockGraceSec }: LockSettings,
): LockState {
  const state = applyEvent(previousState, event);
  const isActive = state.appState === 'active';
  const durationMs = Math.max(lockGraceSec * 1000, getMinimumTimeoutMs(state, event));
  const timeouts = isActive ? state.timeouts : [...state.timeouts, { startedAt: now, durationMs }];

  // Timeouts are tracked while disabled too: the lock can be enabled after the app became inactive.
  if (!lockEnabled) return { ...state, status: 'unlocked', timeouts: isActive ? [] : timeouts };
  if (state.status === 'locked' || timeouts.some((timeout) => hasExpired(timeout, now)))
    return { ...state, status: 'locked', timeouts: [] };
  if (isActive) return { ...state, status: 'unlocked', timeouts: [] };
  return { ...state, status: 'covered', timeouts };
}
