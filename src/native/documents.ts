import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Documents } from '@/device/documents';
import type { Path } from '@/device/files';

import { errorCode } from './error-code';
import { files } from './files';
import { nameOf, prepare, uriOf } from './paths';

export const RENAMED_COPIES = 'temp/renamed' satisfies Path;

const TYPES = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  jpeg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
};

/** Android's code, then that of iOS. */
const CANCELLED: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Gives false if the name is taken. */
async function copyOnIos(file: Path, folder: Directory, name: string) {
  const target = new File(folder, name);
  if (target.exists) return false;
  await new File(uriOf(file)).copy(target);
  return true;
}

/** Gives false if the name is taken. Android's copy always takes the name of its source. */
async function copyOnAndroid(file: Path, folder: Directory, name: string) {
  const source: Path = name === nameOf(file) ? file : `${RENAMED_COPIES}/${name}`;
  try {
    if (source !== file) await files.copy(file, source);
    await new File(uriOf(source)).copy(folder);
    return true;
  } catch (error) {
    if (errorCode(error) === 'ERR_DESTINATION_ALREADY_EXISTS') return false;
    throw error;
  } finally {
    await files.remove(RENAMED_COPIES);
  }
}

export const documents: Documents = {
  async pick(destination) {
    // Any type, because providers label ZIP and CSV files inconsistently. The library's own copy
    // would freeze Android's screen for as long as it takes.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const picked = assets?.[0];
    if (!picked) return null;
    const to = prepare(destination);
    if (Platform.OS === 'ios') {
      // iOS hands over a copy; Android, the user's own file.
      await new File(picked.uri).move(new File(to), { overwrite: true });
    } else {
      // `File.copy` trusts the stated size, which is 0 when a provider streams the file.
      await copyAsync({ from: picked.uri, to });
    }
    return { name: picked.name };
  },

  share: (file, kind) => shareAsync(uriOf(file), TYPES[kind]),

  async saveToFolder(file) {
    const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
      if (!CANCELLED.includes(errorCode(error))) throw error;
    });
    if (!folder) return 'cancelled';
    const copyAs = Platform.OS === 'ios' ? copyOnIos : copyOnAndroid;
    let name = nameOf(file);
    for (let number = 2; !(await copyAs(file, folder, name)); number++) {
      name = nameOf(file).replace(/(\.[^.]*)?$/, `-${number}$1`);
    }
    return 'saved';
  },
};
