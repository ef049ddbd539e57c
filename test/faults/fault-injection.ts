import { cpSync, statSync, truncateSync } from 'node:fs';

import { createNodeDevice } from '../support/node-device';
import { tempFolder } from '../support/temp-folder';

/** For each non-atomic method that writes one file, the index of its output path argument. */
const OUTPUT_ARGUMENT_INDEX = { write: 0, pick: 0, copy: 1, pack: 1 };

/** Copies the device's storage as a crash would leave it, with the write-ahead log not checkpointed. */
export function copyStorage(rootDirectory: string) {
  const copyDirectory = tempFolder();
  cpSync(rootDirectory, copyDirectory, {
    recursive: true,
    filter: (path) => !path.endsWith('-shm'),
  });
  return copyDirectory;
}

/** Returns a device on which one file, archiver, image, document or database call can be failed. */
export function createFaultyDevice(rootDirectory: string) {
  const device = createNodeDevice({ root: rootDirectory });
  const injector = {
    /** The number of calls that succeed before one fails. */
    remainingCalls: Infinity,
    /** Set when a call fails. `crashDirectory` is a copy of the storage at that moment. */
    fault: null as { call: string; crashDirectory: string } | null,
  };

  async function injectFault(methodName: string, method, args: unknown[]) {
    // Non-atomic calls fail after producing output: all of it for `unpack`, half a file for others.
    if (methodName === 'unpack') await method(...args);
    if (methodName in OUTPUT_ARGUMENT_INDEX) {
      await method(...args);
      const outputPath = device.resolve(args[OUTPUT_ARGUMENT_INDEX[methodName]]);
      truncateSync(outputPath, Math.floor(statSync(outputPath).size / 2));
    }
    const call = `${methodName}(${String(args[0]).slice(0, 80)})`;
    injector.fault = { call, crashDirectory: copyStorage(rootDirectory) };
    throw new Error(`Injected fault in ${call}`);
  }

  function instrumentMethods(target) {
    for (const [methodName, method] of Object.entries(target)) {
      target[methodName] = (...args: unknown[]) => {
        const shouldFail = injector.remainingCalls === 0;
        injector.remainingCalls--;
        return shouldFail ? injectFault(methodName, method, args) : method(...args);
      };
    }
    return target;
  }

  for (const target of [device.files, device.archiver, device.images, device.documents])
    instrumentMethods(target);
  const originalOpen = device.database.open;
  device.database.open = async (path) => instrumentMethods(await originalOpen(path));
  return { device, injector };
}
