export interface Clock {
  /** Milliseconds since the epoch. The user can set it back. */
  now(): number;
  /** Milliseconds from an arbitrary start. Never goes back, but may stop while the phone sleeps. */
  monotonic(): number;
  /** The IANA name of the phone's zone, read afresh on each call. */
  timeZone(): string;
}

export type AppState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  current(): AppState;
  /** Returns the unsubscriber. */
  subscribe(listener: (state: AppState) => void): () => void;
}

export interface Region {
  /** BCP 47 tags, most preferred first. */
  locales: readonly string[];
  /** 0 is Sunday. */
  firstWeekday: number;
  /** Null follows the locale. */
  uses24HourClock: boolean | null;
  tempUnit: 'C' | 'F';
}

export interface Feedback {
  /** Android shows a line or two at most, so errors that need more also go on the screen. */
  toast(title: string, kind: 'done' | 'error'): void;
  haptic(kind: 'selection' | 'success'): void;
}

export interface Display {
  keepAwake(on: boolean): Promise<void>;
  /** Hides the app in the app switcher. On Android this also blocks screenshots. */
  coverInSwitcher(on: boolean): Promise<void>;
  /** Cancels an iOS share sheet or document picker, which would stay usable above the lock screen. */
  dismissSystemSheets(): Promise<void>;
}

export interface System {
  region(): Region;
  /** A random UUID. */
  newId(): string;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
}
