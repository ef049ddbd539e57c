import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Device } from '@/device/device';
import type { Path } from '@/device/files';
import { createZipArchiver } from '../../dev/stand-ins/zip-archiver';
import { localWeather } from '../../dev/weather';
import { createControls, type Controls } from './node/controls';
import { createNodeDatabase } from './node/database';
import { createNodeFiles } from './node/files';
import { createNodeCamera, createNodeDocuments, createNodeImages } from './node/media';
import { tempFolder } from './temp-folder';

export interface NodeDevice extends Device {
  root: string;
  /** The absolute path of a stored file. */
  resolve(path: Path): string;
  controls: Controls;
}

/**
 * A device on real files, SQLite, JPEGs and ZIPs. Passing an earlier device's `root` is a restart
 * of the same phone.
 */
export function createNodeDevice({ root = tempFolder() }: { root?: string } = {}): NodeDevice {
  const { controls, lifecycle, onTap } = createControls();

  function resolve(path: Path) {
    if (!/^(data|temp)\//.test(path) || path.split('/').includes('..')) {
      throw new Error(`Not a path in the app's storage: ${path}`);
    }
    return join(root, path);
  }

  const files = createNodeFiles(resolve, controls);
  // A phone's native parts do not go through `device.files`, so a test's spies must not see them.
  const disk = { ...files };

  return {
    root,
    resolve,
    controls,
    files,
    lifecycle,
    archiver: createZipArchiver(disk),
    camera: createNodeCamera(disk, controls),
    database: createNodeDatabase(resolve),
    documents: createNodeDocuments(disk, resolve, controls),
    images: createNodeImages(disk),
    weather: { ...localWeather },
    authenticator: {
      enrolment: async () => controls.enrolment,
      authenticate: async () => controls.authResult,
    },
    clock: {
      now: () => controls.now,
      monotonic: () => controls.monotonic,
      timeZone: () => controls.timeZone,
    },
    display: {
      keepAwake: async (on) => void (controls.keptAwake = on),
      coverInSwitcher: async (on) => void (controls.coveredInSwitcher = on),
      dismissSystemSheets: async () => {},
    },
    feedback: {
      toast: (title, kind) => void controls.toasts.push({ title, kind }),
      haptic: () => {},
    },
    location: {
      requestPermission: async () => controls.locationAllowed,
      async currentPosition() {
        if (!controls.locationAllowed) throw new Error('Location permission was refused');
        return controls.position;
      },
    },
    notifications: {
      hasPermission: async () => controls.notificationsAllowed,
      requestPermission: async () => controls.notificationsAllowed,
      replaceAll: async (notifications) => void (controls.scheduled = [...notifications]),
      onTap,
    },
    system: {
      region: () => controls.region,
      newId: () => randomUUID(),
      openSettings: async () => {},
    },
  };
}
