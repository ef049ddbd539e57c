import type { Archiver } from './archiver';
import type { Authenticator } from './authenticator';
import type { Camera } from './camera';
import type { Database } from './database';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Images } from './images';
import type { Location } from './location';
import type { Notifications } from './notifications';
import type { Clock, Display, Feedback, Lifecycle, System } from './system';
import type { WeatherProvider } from './weather';

/** Everything outside the app. An entry point hands one in. */
export interface Device {
  archiver: Archiver;
  authenticator: Authenticator;
  camera: Camera;
  clock: Clock;
  database: Database;
  display: Display;
  documents: Documents;
  feedback: Feedback;
  files: Files;
  images: Images;
  lifecycle: Lifecycle;
  location: Location;
  notifications: Notifications;
  system: System;
  /** Null in the release build, which calls no hosted service. */
  weather: WeatherProvider | null;
}
