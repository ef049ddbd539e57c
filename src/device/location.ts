import type { Coordinates } from '@/domain/coordinates';

export interface Location {
  /** Asks for "while using" permission, unless the user has answered already. */
  requestPermission(): Promise<boolean>;
  /** Has no timeout of its own, so it may never settle. */
  currentPosition(): Promise<Coordinates>;
}
