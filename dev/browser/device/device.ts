import type { Device } from '@/device/device';
import { feedback } from '@/native/feedback';
import { createZipArchiver } from '../../stand-ins/zip-archiver';
import { authenticator } from './authenticator';
import { camera } from './camera';
import { database } from './database';
import { documents } from './documents';
import { files } from './files';
import { images } from './images';
import { notifications } from './notifications';
import { standIns } from './state';
import { location, weather } from './surroundings';
import { display, system } from './system';
import { clock, lifecycle } from './time';

export const createBrowserDevice = (): Device => ({
  archiver: createZipArchiver(files),
  authenticator,
  camera,
  clock,
  database,
  display,
  documents,
  feedback,
  files,
  images,
  lifecycle,
  location,
  notifications,
  system,
  weather: standIns.get().weather === 'none' ? null : weather,
});
