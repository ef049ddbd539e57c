import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from '@/device/documents';
import type { Path } from '@/device/files';
import { store } from './files';
import * as opfs from './opfs';

const OUTBOX = 'outbox';

export const emptyOutbox = () => opfs.removeAt(OUTBOX);

/** A page cannot tell when a download ends, so it reads from a copy that the app cannot remove. */
async function download(path: Path) {
  const file = await opfs.fileAt(path);
  const copy = `${OUTBOX}/${crypto.randomUUID()}/${file.name}`;
  await opfs.writeAt(copy, file);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await opfs.fileAt(copy));
  link.download = file.name;
  link.click();
}

export const documents: Documents = {
  async pick(destination) {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset?.file) return null;
    URL.revokeObjectURL(asset.uri);
    await store(destination, asset.file);
    return { name: asset.name };
  },
  share: download,
  saveToFolder: (file) => download(file).then(() => 'saved'),
};
