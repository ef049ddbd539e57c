import { sortBy } from 'es-toolkit/array';

import { WrongPasswordError, type ArchiveJob } from '@/device/archiver';

import { assertEqual, assertRejects, AWKWARD_NAME, bytes, type Contract } from './contract';

type Context = Parameters<Contract[string]>;

const PHOTO = bytes(200_000);
const PASSWORD = 'sésame 開け';

async function packSample([{ files, archiver }, at]: Context, job?: ArchiveJob) {
  await files.write(at('work/manifest.json'), '{}');
  await files.write(at('media/photos/1.jpg'), PHOTO);
  await files.write(at('media/thumbs/1.jpg'), bytes(9));
  await files.makeFolder(at('media/empty'));
  const zip = at(`${AWKWARD_NAME}/backup.zip`);
  await archiver.pack([at('work/manifest.json'), at('media')], zip, job);
  return zip;
}

const blamesPassword = async (work: Promise<void>) =>
  (await assertRejects(work)) instanceof WrongPasswordError;

export const archiverContract: Contract = {
  async 'packs a file under its name and a folder without its own'(device, at) {
    const members = await device.archiver.list(await packSample([device, at]));
    assertEqual(sortBy(members, ['name']), [
      { name: 'manifest.json', size: 2, encrypted: false },
      { name: 'photos/1.jpg', size: PHOTO.length, encrypted: false },
      { name: 'thumbs/1.jpg', size: 9, encrypted: false },
    ]);
  },

  async 'unpacks the same bytes, with progress from 0 to 1'(device, at) {
    const steps: number[] = [];
    const job = { onProgress: (fraction: number) => void steps.push(fraction) };
    await device.archiver.unpack(await packSample([device, at], job), at('new/out'), job);
    assertEqual(await device.files.read(at('new/out/photos/1.jpg')), PHOTO);
    assertEqual([Math.min(...steps) >= 0, Math.max(...steps)], [true, 1]);
  },

  async 'replaces an archive instead of adding to it'(device, at) {
    await device.files.write(at('media/photos/deleted.jpg'), bytes(9));
    await packSample([device, at]);
    await device.files.remove(at('media/photos/deleted.jpg'));
    assertEqual((await device.archiver.list(await packSample([device, at]))).length, 3);
  },

  async 'unpacks only the chosen names and folders, which may be none'(device, at) {
    const zip = await packSample([device, at]);
    await device.archiver.unpack(zip, at('out'), { only: ['absent/'] });
    await device.archiver.unpack(zip, at('out'), { only: [] });
    await device.archiver.unpack(zip, at('out'), { only: ['manifest.json', 'thumbs/', 'absent'] });
    assertEqual((await device.files.list(at('out'))).sort(), ['manifest.json', 'thumbs']);
  },

  async 'opens an encrypted archive with its password alone'(device, at) {
    const { archiver, files } = device;
    const zip = await packSample([device, at], { password: PASSWORD });
    assertEqual((await archiver.list(zip)).filter((member) => member.encrypted).length, 3);
    assertEqual(await blamesPassword(archiver.unpack(zip, at('out'))), true);
    assertEqual(await blamesPassword(archiver.unpack(zip, at('out'), { password: 'no' })), true);
    await archiver.unpack(zip, at('out'), { password: PASSWORD });
    assertEqual(await files.read(at('out/photos/1.jpg')), PHOTO);
  },

  async 'ignores a needless password'(device, at) {
    await device.archiver.unpack(await packSample([device, at]), at('out'), { password: PASSWORD });
    assertEqual(await device.files.readText(at('out/manifest.json')), '{}');
  },

  async 'refuses to list what is no whole ZIP'(device, at) {
    const whole = await device.files.read(await packSample([device, at]));
    for (const content of [bytes(0), bytes(1000), whole.slice(0, whole.length >> 1)]) {
      await device.files.write(at('bad.zip'), content);
      await assertRejects(device.archiver.list(at('bad.zip')));
    }
    await assertRejects(device.archiver.list(at('missing.zip')));
  },

  async 'rejects a damaged member, and does not blame the password'(device, at) {
    for (const job of [{}, { password: PASSWORD }]) {
      const zip = await packSample([device, at], job);
      await device.files.write(zip, (await device.files.read(zip)).fill(0, 100_000, 100_020));
      assertEqual(await blamesPassword(device.archiver.unpack(zip, at('out'), job)), false);
    }
  },

  async 'rejects a missing source'({ archiver }, at) {
    await assertRejects(archiver.pack([at('missing')], at('backup.zip')));
  },

  async 'rejects an aborted job, and runs the next'(device, at) {
    const controller = new AbortController();
    const job = { signal: controller.signal };
    controller.abort();
    await assertRejects(packSample([device, at], job));
    const zip = await packSample([device, at]);
    await assertRejects(device.archiver.unpack(zip, at('out'), job));
    await device.archiver.unpack(zip, at('out'));
  },
};
