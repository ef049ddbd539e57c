import type { Coordinates } from '@/domain/coordinates';

export interface Location {
  /** Asks for "while using" permission, unless it is granted or the system takes a refusal as final. */
  requestPermission(): Promise<boolean>;
  /** Has no timeout of its own, so it may never settle. */
  currentPosition(): Promise<Coordinates>;
}
