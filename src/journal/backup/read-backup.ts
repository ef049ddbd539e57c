import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Path } from '@/device/files';

import { JournalError } from '../errors';
import { checkSize, type Archive, type Member } from '../import/archive';
import { eachInTurn, needRoom, partOf } from '../import/job';
import { LIMITS } from '../import/limits';
import type { ImportContent, ImportJob, IncomingEntry, StagedPhoto } from '../import/prepared';
import { ImportRefusal } from '../import/refusal';
import { isWholeJpeg } from '../import/whole-jpeg';
import { writeThumbnail } from '../media/photos';
import { MANIFEST_NAME, parseManifest } from './manifest';

/** The share of the progress that unpacking takes. */
const UNPACKED = 0.85;

/** Computers change the case of names and the way their accents are encoded. */
const folded = (path: string) => path.normalize().toLowerCase();

const depthOf = ({ path }: Member) => path.split('/').length;

/** The one nearest the root, since zipping a backup again wraps it in folders. */
function findManifest({ members }: Archive): Member | undefined {
  const manifests = members.filter(({ path }) => folded(`/${path}`).endsWith(`/${MANIFEST_NAME}`));
  const [nearest, next] = sortBy(manifests, [depthOf]);
  if (nearest && next && depthOf(nearest) === depthOf(next))
    throw new ImportRefusal('severalBackups');
  return nearest;
}

/** Makes a function that finds the member behind one of a manifest's paths. */
function memberFinder({ members }: Archive, manifest: Member) {
  const root = manifest.path.slice(0, -MANIFEST_NAME.length);
  const byPath = new Map<string, Member | 'repeated'>();
  for (const member of members) {
    const path = folded(member.path);
    byPath.set(path, byPath.has(path) ? 'repeated' : member);
  }
  return (path: string | null) => {
    if (path === null) return undefined;
    const member = byPath.get(folded(root + path));
    if (member === 'repeated') throw new ImportRefusal('repeatedFile', { name: path });
    if (member) checkSize(member, LIMITS.photoMegabytes);
    return member;
  };
}

/** Makes a function that checks a photo and sees to its thumbnail. It gives null for a damaged one. */
function photoStager({ journal: { device }, folder }: ImportJob, unpacked: Map<Member, Path>) {
  const newFile = (): Path => `${folder}/${device.system.newId()}.jpg`;
  const taken = new Set<Path>();

  async function take(member?: Member) {
    const file = member && unpacked.get(member);
    if (!file || !(await isWholeJpeg(device.files, file))) return null;
    const own = taken.has(file) ? newFile() : file;
    if (own !== file) await device.files.copy(file, own);
    taken.add(file);
    return own;
  }

  async function rebuildThumbnail(photo: Path) {
    const thumb = newFile();
    try {
      await writeThumbnail(device, photo, thumb);
      return thumb;
    } catch (error) {
      if (error instanceof JournalError) return null;
      throw error;
    }
  }

  return async (photoMember?: Member, thumbMember?: Member): Promise<StagedPhoto | null> => {
    const photo = await take(photoMember);
    const thumb = (await take(thumbMember)) ?? (photo && (await rebuildThumbnail(photo)));
    return thumb ? { photo, thumb } : null;
  };
}

/** Reads one of the app's own backups. Its photos stay as they are, byte for byte. */
export async function readBackup(job: ImportJob, archive: Archive): Promise<ImportContent | null> {
  const manifest = findManifest(archive);
  if (!manifest) return null;
  const listed = parseManifest(await archive.readText(manifest));
  const find = memberFinder(archive, manifest);

  const wanted = listed
    .flatMap(({ photoPath, thumbPath }) => [find(photoPath), find(thumbPath)])
    .filter((member) => member !== undefined);
  // Counted for each entry, because a file that two of them share is copied.
  await needRoom(
    job.journal.device.files,
    sumBy(wanted, ({ size }) => size),
  );
  const stage = photoStager(job, await archive.unpack(wanted, partOf(job, 0, UNPACKED)));

  const entries: IncomingEntry[] = [];
  const damage: ImportContent['damage'] = { missing: [], unreadable: [] };
  await eachInTurn(partOf(job, UNPACKED, 1), listed, async ({ photoPath, thumbPath, ...entry }) => {
    const photo = find(photoPath);
    const staged = await stage(photo, find(thumbPath));
    const intact = Boolean(staged?.photo) || photoPath === null;
    (intact ? entries : photo ? damage.unreadable : damage.missing).push({ ...entry, staged });
  });
  return { source: 'backup', entries, ...(entries.length < listed.length && { damage }) };
}
