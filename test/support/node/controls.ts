import type { AuthResult, Enrolment } from '@/device/authenticator';
import type { LocalNotification } from '@/device/notifications';
import type { AppState, Lifecycle, Region } from '@/device/system';
import type { Coordinates } from '@/domain/coordinates';
import { AREZZO } from '../../../dev/stand-ins/arezzo';
import { createEmitter } from '../../../dev/stand-ins/emitter';

/** What a test sets to steer the device, and reads to see what the app did with it. */
export interface Controls {
  now: number;
  monotonic: number;
  timeZone: string;
  region: Region;
  /** What the camera and the gallery give. `drawn` is a small JPEG. */
  photo: Uint8Array | 'drawn' | 'cancelled' | 'denied' | 'broken';
  recoveredPhoto: Uint8Array | null;
  locationAllowed: boolean;
  position: Coordinates;
  /** Only the hint that the device reports. */
  freeBytes: number | null;
  /** Makes every file write fail with ENOSPC. The database still works. */
  storageFull: boolean;
  /** An absolute path, or null for a cancel. */
  pickedFile: string | null;
  saveCancelled: boolean;
  /** Absolute paths of copies, outside the device's root. */
  savedFiles: string[];
  sharedFiles: string[];
  enrolment: Enrolment;
  authResult: AuthResult;
  notificationsAllowed: boolean;
  scheduled: LocalNotification[];
  toasts: { title: string; kind: 'done' | 'error' }[];
  keptAwake: boolean;
  coveredInSwitcher: boolean;
  setAppState(state: AppState): void;
  tapNotification(): void;
}

export function createControls() {
  let appState: AppState = 'active';
  const appStates = createEmitter<AppState>();
  const taps = createEmitter();
  const lifecycle: Lifecycle = { current: () => appState, subscribe: appStates.subscribe };

  const controls: Controls = {
    now: Date.parse('2026-06-03T12:00:00Z'),
    monotonic: 0,
    timeZone: 'UTC',
    region: { locales: ['en-GB'], firstWeekday: 1, uses24HourClock: true, tempUnit: 'C' },
    photo: 'drawn',
    recoveredPhoto: null,
    locationAllowed: true,
    position: { ...AREZZO },
    freeBytes: 64 * 2 ** 30,
    storageFull: false,
    pickedFile: null,
    saveCancelled: false,
    savedFiles: [],
    sharedFiles: [],
    enrolment: 'biometrics',
    authResult: 'success',
    notificationsAllowed: true,
    scheduled: [],
    toasts: [],
    keptAwake: false,
    coveredInSwitcher: false,
    setAppState(state) {
      appState = state;
      appStates.emit(state);
    },
    tapNotification: () => taps.emit(),
  };

  return { controls, lifecycle, onTap: taps.subscribe };
}
