import type { Path } from './files';

export type PhotoSource = 'camera' | 'gallery';

export interface Camera {
  /**
   * Opens the system camera or gallery, asking for permission if needed, and leaves the app's only
   * copy of the picture at `destination`. Rejects if the picker cannot start.
   */
  pick(source: PhotoSource, destination: Path): Promise<'picked' | 'cancelled' | 'denied'>;
  /** Claims, once, a picture that arrived after the system had stopped the app behind the picker. */
  recover(destination: Path): Promise<boolean>;
}
