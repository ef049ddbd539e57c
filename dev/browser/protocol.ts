// What the browser entry, its panel and the browser tests agree on. Node can load this file.
import type { AuthResult, Enrolment } from '@/device/authenticator';
import type { Device } from '@/device/device';
import type { LocalNotification } from '@/device/notifications';
import type { AppState } from '@/device/system';
import type { Entry } from '@/domain/entry';
import type { Settings } from '@/domain/settings';
import type { CheckResult } from '../contracts/checks';
import type { Sample } from '../sample-journal/load';

/** A call that meets `hangs` waits until the setting changes, then follows the new one. */
export interface StandIns {
  /** The gallery always works. */
  camera: 'allowed' | 'refused' | 'broken';
  location: 'allowed' | 'refused' | 'hangs';
  notifications: 'allowed' | 'refused';
  enrolment: Enrolment;
  authResult: AuthResult | 'hangs';
  /** `fails` is transient and `refuses` is final. `none`, as in a release, applies from launch. */
  weather: 'works' | 'slow' | 'hangs' | 'fails' | 'refuses' | 'none';
  /** `full` fails file writes, inserts and updates. Deleting still works. */
  storage: 'free' | 'full';
  /** `slow` holds each SELECT for 500 ms. `failsOnce` throws on the next statement, then works. */
  database: 'works' | 'slow' | 'failsOnce' | 'fails';
}

export const DEFAULT_STAND_INS: StandIns = {
  camera: 'allowed',
  location: 'allowed',
  notifications: 'allowed',
  enrolment: 'biometrics',
  authResult: 'success',
  weather: 'works',
  storage: 'free',
  database: 'works',
};

/** What the app has asked of the phone since launch. */
export interface Observed {
  scheduled: readonly LocalNotification[];
  weatherRequests: readonly { lat: number; lon: number; time: string }[];
  authPrompts: readonly { reason: string; allowPasscode: boolean }[];
  settingsOpened: number;
  keptAwake: boolean;
  coveredInSwitcher: boolean;
}

/** What to set up at the next launch, before the app starts. */
export interface LaunchRequest {
  seed?: Sample;
  /** The app's own. */
  settings?: Partial<Settings>;
  /** Applied last, so that a fault meets the app and not the seeding. */
  standIns?: Partial<StandIns>;
  /** The app starts because a notification was tapped. */
  fromNotification?: boolean;
}

/** Where a `LaunchRequest` waits in `sessionStorage`. */
export const LAUNCH_KEY = 'launch-request';

/** In seconds. The wall clock can go back, and its jump outlasts a reload. */
export interface ClockJump {
  wall?: number;
  monotonic?: number;
}

export interface Phone {
  device: Device;
  /** The entries that this launch's `seed` added. */
  seeded: Entry[];
  set(patch: Partial<StandIns>): void;
  observed(): Observed;
  setAppState(state: AppState): void;
  jumpClock(jump: ClockJump): void;
  tapNotification(): void;
  /** Leaves a picture for `camera.recover`. */
  leavePhoto(bytes: Uint8Array): Promise<void>;
  query(sql: string): Promise<Record<string, unknown>[]>;
  /** Fetches what a phone would have installed with the app, so that all of it works offline. */
  install(): Promise<void>;
  runContracts(): Promise<CheckResult[]>;
}

declare global {
  interface Window {
    /** Set as the app starts to render. */
    phone: Phone;
  }
}
