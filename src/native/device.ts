import { noop } from 'es-toolkit/function/noop';

import type { Device } from '@/device/device';
import { DAY_MS } from '@/domain/days';

import { archiver } from './archiver';
import { authenticator } from './authenticator';
import { camera } from './camera';
import { clock } from './clock';
import { database } from './database';
import { display } from './display';
import { documents, RENAMED_COPIES } from './documents';
import { feedback } from './feedback';
import { files } from './files';
import { images } from './images';
import { removeLeftovers } from './leftovers';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { notifications } from './notifications';
import { system } from './system';

/** Call once, at launch: it also clears what a stopped run left outside the app's own folders. */
export function createNativeDevice(): Device {
  // A recent picture may be the one that `camera.recover` is about to claim.
  removeLeftovers(clock.now() - DAY_MS);
  files.remove(RENAMED_COPIES).catch(noop);

  return {
    archiver,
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
    weather: null,
  };
}
