import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { createLockState, reduceLockState, type LockEvent, type LockState } from '@/domain/lock';
import { subscribeToPrompts } from '@/journal/owner';
import { useDevice, useOnAppState } from '@/state/device';
import { useSettings } from '@/state/settings';

import { useTaskRoutes } from './use-task-routes';

interface LockSnapshot {
  lockState: LockState;
  /** The task routes that were open when the app last locked. */
  retainedRouteKeys: readonly string[];
}

/** Dispatches app state changes and prompt events to the lock's state machine. */
export function useLock(): LockSnapshot {
  const device = useDevice();
  const settings = useSettings();
  const { getTaskRouteKeys, restoreRoutes } = useTaskRoutes();
  const [snapshot, setSnapshot] = useState<LockSnapshot>(() => ({
    lockState: createLockState(settings, device.lifecycle.current()),
    retainedRouteKeys: [],
  }));
  // Several events can arrive before the next render.
  const latestSnapshot = useRef(snapshot);

  function dispatchEvent(event: LockEvent) {
    const previous = latestSnapshot.current;
    const now = { wallMs: device.clock.now(), monotonicMs: device.clock.monotonic() };
    const lockState = reduceLockState(previous.lockState, event, now, settings);
    const wasLocked = previous.lockState.status === 'locked';
    const isLocked = lockState.status === 'locked';

    // Navigating first means that a route deep-linked while locked never mounts.
    if (wasLocked && !isLocked) restoreRoutes(previous.retainedRouteKeys);
    const retainedRouteKeys =
      isLocked && !wasLocked ? getTaskRouteKeys() : previous.retainedRouteKeys;
    latestSnapshot.current = { lockState, retainedRouteKeys };
    setSnapshot(latestSnapshot.current);
  }

  useOnAppState(dispatchEvent);
  const onEvent = useEffectEvent(dispatchEvent);
  useEffect(() => {
    // The app state can change between the first render and the subscription.
    const appState = device.lifecycle.current();
    if (appState !== latestSnapshot.current.lockState.appState) onEvent(appState);
    return subscribeToPrompts((event) => onEvent(event));
  }, [device]);

  return snapshot;
}
