import type { Device } from '@/device/device';

import { archiverContract } from './archiver';
import { clockContract } from './clock';
import { databaseContract } from './database';
import { filesContract } from './files';
import { imagesContract } from './images';

const SCRATCH = 'temp/contracts';

const CONTRACTS = {
  database: databaseContract,
  files: filesContract,
  archiver: archiverContract,
  images: imagesContract,
  clock: clockContract,
};

/** What every device must pass. They need no test runner, and never touch the journal. */
export const checks = Object.entries(CONTRACTS).flatMap(([part, contract]) =>
  Object.entries(contract).map(([name, check]) => ({
    name: `${part}: ${name}`,
    async run(device: Device) {
      await device.files.remove(SCRATCH);
      try {
        await check(device, (file) => `${SCRATCH}/${file}`);
      } finally {
        await device.files.remove(SCRATCH);
      }
    },
  })),
);

export interface CheckResult {
  name: string;
  failure: string | null;
}

export async function runChecks(device: Device, onProgress?: (soFar: CheckResult[]) => void) {
  const results: CheckResult[] = [];
  for (const { name, run } of checks) {
    results.push({ name, failure: await run(device).then(() => null, String) });
    onProgress?.([...results]);
  }
  return results;
}
