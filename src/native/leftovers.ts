import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const getImagePickerDirectory = () => new Directory(Paths.cache, 'ImagePicker');

/** The picker creates an empty file before the camera opens, so only a non-empty one is a photo. */
export function findPickerOutput(): File | undefined {
  const directory = getImagePickerDirectory();
  if (!directory.exists) return undefined;
  return directory.list().find((item): item is File => item instanceof File && item.size > 0);
}

/** Where the pickers put their copies, which stay there if the app is stopped mid-pick. */
function pickerFolders() {
  const pictures = getImagePickerDirectory();
  if (Platform.OS !== 'ios') return [pictures];
  const inboxes = new Directory(Paths.document.parentDirectory, 'tmp')
    .list()
    .filter((item): item is Directory => item instanceof Directory && item.name.endsWith('-Inbox'));
  return [pictures, ...inboxes];
}

/** Removes the pickers' copies, bar those written since `keepSince`. Never throws. */
export function removeLeftovers(keepSince = Infinity) {
  try {
    for (const folder of pickerFolders().filter((each) => each.exists)) {
      for (const item of folder.list()) {
        if (item instanceof File && (item.lastModified ?? 0) < keepSince) item.delete();
      }
    }
  } catch {
    // Tidying up must not cost a photo or a launch. The next of either tries again.
  }
}
