import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { Device } from '@/device/device';
import type { AppState } from '@/device/system';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('The entry point must hand in a device');
  return device;
}

export function useOnAppState(listener: (state: AppState) => void): void {
  const { lifecycle } = useDevice();
  const onState = useEffectEvent(listener);
  useEffect(() => lifecycle.subscribe((state) => onState(state)), [lifecycle]);
}

/** Runs a task on mounting, and again each time the user comes back to the app. */
export function useOnStartAndReturn(task: () => void): void {
  const onStart = useEffectEvent(task);
  useEffect(() => {
    onStart();
  }, []);
  useOnAppState((state) => state === 'active' && task());
}
