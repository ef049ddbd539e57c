import { File } from 'expo-file-system';
import * as Picker from 'expo-image-picker';

import type { Camera } from '@/device/camera';
import type { Path } from '@/device/files';

import { errorCode } from './error-code';
import { ios } from './ios';
import { removeLeftovers } from './leftovers';
import { prepare } from './paths';

// At full quality the picker copies the file instead of decoding it.
const OPTIONS: Picker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

async function takePhoto() {
  // Without a camera, as on a simulator, the picker crashes the app.
  if (ios && !(await ios.hasCamera())) throw new Error('This device has no camera');
  if (!(await Picker.requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    return await Picker.launchCameraAsync(OPTIONS);
  } catch (error) {
    // Up to Android 9 the picker asks for storage as well.
    if (errorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

async function claim({ assets }: Picker.ImagePickerResult, destination: Path) {
  const picture = assets?.[0];
  if (!picture) return false;
  await new File(picture.uri).move(new File(prepare(destination)), { overwrite: true });
  removeLeftovers();
  return true;
}

export const camera: Camera = {
  async pick(source, destination) {
    // The system's gallery needs no permission.
    const result = await (source === 'camera'
      ? takePhoto()
      : Picker.launchImageLibraryAsync(OPTIONS));
    if (result === 'denied') return result;
    return (await claim(result, destination)) ? 'picked' : 'cancelled';
  },

  async recover(destination) {
    const result = await Picker.getPendingResultAsync();
    return result && 'assets' in result ? claim(result, destination) : false;
  },
};
