import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createLockState, GRACE_PERIODS_SEC, reduceLockState } from './lock';

const PROMPT_SUCCEEDS = ['authenticated', 'promptClosed'];
const UNLOCK = ['promptOpened', ...PROMPT_SUCCEEDS];

const advanceClocks = (wallSec: number, monotonicSec = wallSec) => ({ wallSec, monotonicSec });

const leaveApp = (wallSec: number, monotonicSec = wallSec) => [
  'inactive',
  'background',
  advanceClocks(wallSec, monotonicSec),
  'active',
];

/** Replays lock events and `advanceClocks` steps from launch. Returns one record for each event. */
function replaySteps(steps, { lockGraceSec = 60, lockEnabled = true } = {}) {
  const settings = { lockEnabled, lockGraceSec };
  let state = createLockState(settings, 'active');
  let now = { wallMs: 1e12, monotonicMs: 0 };
  const trace = [{ event: 'active', now, status: state.status }];
  for (const step of steps) {
    if (typeof step === 'string') {
      state = reduceLockState(state, step, now, settings);
      trace.push({ event: step, now, status: state.status });
    } else {
      now = {
        wallMs: now.wallMs + step.wallSec * 1000,
        monotonicMs: now.monotonicMs + step.monotonicSec * 1000,
      };
    }
  }
  return trace;
}

const getFinalStatus = (steps, settings?) => replaySteps(steps, settings).at(-1).status;

test('the app is locked at launch', () => {
  expect(getFinalStatus([])).toBe('locked');
});

test('a successful prompt unlocks', () => {
  expect(getFinalStatus(UNLOCK)).toBe('unlocked');
});

test.each([
  { lockGraceSec: 60, wallSec: 60, monotonicSec: 60, expected: 'unlocked' },
  { lockGraceSec: 60, wallSec: 61, monotonicSec: 61, expected: 'locked' },
  { lockGraceSec: 300, wallSec: 300, monotonicSec: 300, expected: 'unlocked' },
  { lockGraceSec: 300, wallSec: 301, monotonicSec: 301, expected: 'locked' },
  { lockGraceSec: 0, wallSec: 0, monotonicSec: 0, expected: 'locked' },
  { lockGraceSec: 60, wallSec: -480, monotonicSec: 120, expected: 'locked' },
  { lockGraceSec: 60, wallSec: 20, monotonicSec: 120, expected: 'locked' },
  { lockGraceSec: 60, wallSec: -1, monotonicSec: 5, expected: 'locked' },
  { lockGraceSec: 60, wallSec: 7200, monotonicSec: 5, expected: 'locked' },
])(
  'grace $lockGraceSec s, background for $wallSec s wall and $monotonicSec s monotonic: $expected',
  ({ lockGraceSec, wallSec, monotonicSec, expected }) => {
    const steps = [...UNLOCK, ...leaveApp(wallSec, monotonicSec)];
    expect(getFinalStatus(steps, { lockGraceSec })).toBe(expected);
  },
);

test('a repeated background event does not restart the grace period', () => {
  const steps = [
    ...UNLOCK,
    'background',
    advanceClocks(50),
    'background',
    advanceClocks(50),
    'active',
  ];
  expect(getFinalStatus(steps)).toBe('locked');
});

test('the grace period restarts each time the app becomes active', () => {
  const steps = [...UNLOCK, ...leaveApp(50), advanceClocks(3600), ...leaveApp(50)];
  expect(getFinalStatus(steps)).toBe('unlocked');
});

test('a locked app has no grace period', () => {
  const steps = ['promptOpened', 'promptClosed', ...leaveApp(1), ...leaveApp(1)];
  expect(getFinalStatus(steps)).toBe('locked');
});

test('an inactive app is covered', () => {
  expect(getFinalStatus([...UNLOCK, 'inactive'])).toBe('covered');
});

test('a short inactive period does not lock, even with no grace period', () => {
  const steps = [...UNLOCK, 'inactive', advanceClocks(3), 'active'];
  expect(getFinalStatus(steps, { lockGraceSec: 0 })).toBe('unlocked');
});

test('a lock that is enabled after the app became inactive still times out', () => {
  const disabled = { lockEnabled: false, lockGraceSec: 60 };
  const enabled = { ...disabled, lockEnabled: true };
  const initialState = createLockState(disabled, 'active');
  const backgroundState = reduceLockState(
    initialState,
    'background',
    { wallMs: 0, monotonicMs: 0 },
    disabled,
  );

  const state = reduceLockState(
    backgroundState,
    'active',
    { wallMs: 61_000, monotonicMs: 61_000 },
    enabled,
  );

  expect(state.status).toBe('locked');
});

describe('a prompt opened by the unlocked app, with no grace period', () => {
  test.each([
    [
      'Face ID succeeds',
      ['inactive', advanceClocks(2), ...PROMPT_SUCCEEDS, advanceClocks(1), 'active'],
      'unlocked',
    ],
    [
      'Face ID is cancelled',
      ['inactive', advanceClocks(20), 'promptClosed', advanceClocks(1), 'active'],
      'unlocked',
    ],
    [
      'the result precedes the active event',
      ['background', advanceClocks(20), 'promptClosed', advanceClocks(0.1), 'active'],
      'unlocked',
    ],
    [
      'the result follows the active event',
      ['background', advanceClocks(20), 'active', 'promptClosed'],
      'unlocked',
    ],
    [
      'it succeeds after 200 s',
      ['background', advanceClocks(200), ...PROMPT_SUCCEEDS, advanceClocks(0.1), 'active'],
      'unlocked',
    ],
    ['it stays open for an hour', leaveApp(3600), 'locked'],
    [
      'it is cancelled after an hour',
      ['background', advanceClocks(3600), 'promptClosed', 'active'],
      'locked',
    ],
    [
      'leaving the app cancels it',
      ['inactive', 'background', 'promptClosed', advanceClocks(5), 'active'],
      'locked',
    ],
    [
      'the user leaves as it succeeds',
      ['background', ...PROMPT_SUCCEEDS, advanceClocks(5), 'active'],
      'locked',
    ],
    [
      'the user leaves after it succeeds',
      ['inactive', ...PROMPT_SUCCEEDS, 'background', 'active'],
      'locked',
    ],
  ])('%s', (_, steps, expected) => {
    expect(getFinalStatus([...UNLOCK, 'promptOpened', ...steps], { lockGraceSec: 0 })).toBe(
      expected,
    );
  });
});

describe('for any sequence of events and clock changes', () => {
  const APP_STATES = ['active', 'inactive', 'background'];
  const seconds = fc.constantFrom(0, 1, 3, 30, 59, 61, 299, 301, 7200);
  const step = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...APP_STATES) },
    { weight: 3, arbitrary: fc.constantFrom('promptOpened', 'promptClosed', 'authenticated') },
    seconds.map((value) => advanceClocks(value)),
    fc.record({ wallSec: seconds, monotonicSec: seconds }),
    fc.record({ wallSec: seconds.map((value) => -value), monotonicSec: seconds }),
  );
  const scenario = fc.record({
    steps: fc.array(step, { maxLength: 60, size: 'max' }),
    lockGraceSec: fc.constantFrom(...GRACE_PERIODS_SEC),
  });
  const checkScenarios = (check) => fc.assert(fc.property(scenario, check), { numRuns: 1000 });

  function exceedsLimit(start, now, limitSec: number) {
    const wallMs = now.wallMs - start.wallMs;
    return wallMs < 0 || Math.max(wallMs, now.monotonicMs - start.monotonicMs) > limitSec * 1000;
  }

  test('the app is unlocked only while it is active', () => {
    checkScenarios(({ steps, lockGraceSec }) => {
      let appState = 'active';
      for (const { event, status } of replaySteps(steps, { lockGraceSec })) {
        if (APP_STATES.includes(event)) appState = event;
        if (appState !== 'active') expect(status).not.toBe('unlocked');
      }
    });
  });

  test('only authentication ends the locked status', () => {
    checkScenarios(({ steps, lockGraceSec }) => {
      let previousStatus = 'locked';
      for (const { event, status } of replaySteps(steps, { lockGraceSec })) {
        if (previousStatus === 'locked' && event !== 'authenticated') expect(status).toBe('locked');
        previousStatus = status;
      }
    });
  });

  test('being inactive for longer than both the grace period and a minute locks', () => {
    checkScenarios(({ steps, lockGraceSec }) => {
      let isActive = true;
      let inactiveSince = null;
      for (const { event, now, status } of replaySteps(steps, { lockGraceSec })) {
        if (APP_STATES.includes(event)) isActive = event === 'active';
        if (event === 'authenticated') inactiveSince = null;
        if (inactiveSince && exceedsLimit(inactiveSince, now, Math.max(lockGraceSec, 60)))
          expect(status).toBe('locked');
        inactiveSince = isActive ? null : (inactiveSince ?? now);
      }
    });
  });

  test('with no prompt open, a background period longer than the grace period locks', () => {
    checkScenarios(({ steps, lockGraceSec }) => {
      const stepsWithoutPrompts = steps.filter((step) => step !== 'promptOpened');
      let backgroundSince = null;
      for (const { event, now, status } of replaySteps(stepsWithoutPrompts, { lockGraceSec })) {
        if (event === 'authenticated') backgroundSince = null;
        if (event === 'background') backgroundSince ??= now;
        if (backgroundSince && exceedsLimit(backgroundSince, now, lockGraceSec))
          expect(status).toBe('locked');
        if (event === 'active') backgroundSince = null;
      }
    });
  });

  test('a disabled lock never hides content', () => {
    checkScenarios(({ steps, lockGraceSec }) => {
      for (const { status } of replaySteps(steps, { lockGraceSec, lockEnabled: false }))
        expect(status).toBe('unlocked');
    });
  });
});
