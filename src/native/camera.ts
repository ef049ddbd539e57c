import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import * as Picker from 'expo-image-picker';

import type { Camera, PhotoSource } from '@/device/camera';
import type { Path } from '@/device/files';

import { errorCode } from './error-code';
import { ios } from './ios';
import { findPickerOutput, removeLeftovers } from './leftovers';
import { prepare } from './paths';

// At full quality the picker copies the file instead of decoding it.
const OPTIONS: Picker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

let pendingLaunchCount = 0;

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

async function launchPicker(source: PhotoSource) {
  // `recover` must not mistake an older file for this launch's photo.
  removeLeftovers();
  pendingLaunchCount++;
  try {
    // The system photo picker needs no permission.
    return await (source === 'camera' ? takePhoto() : Picker.launchImageLibraryAsync(OPTIONS));
  } finally {
    pendingLaunchCount--;
  }
}

async function movePicture(uri: string | undefined, destination: Path): Promise<boolean> {
  if (!uri) return false;
  await new File(uri).move(new File(prepare(destination)), { overwrite: true });
  removeLeftovers();
  return true;
}

export const camera: Camera = {
  async pick(source, destination) {
    const result = await launchPicker(source);
    if (result === 'denied') return result;
    if (await movePicture(result.assets?.[0]?.uri, destination)) return 'picked';
    // If Android destroyed the activity during an earlier launch, that promise never settles and
    // the module's `isPickerOpen` flag cancels every later launch. Only a reload resets the flag.
    if (!ios && pendingLaunchCount > 0) await reloadAppAsync();
    return 'cancelled';
  },

  async recover(destination) {
    if (ios) return false;
    const result = await Picker.getPendingResultAsync();
    const pendingUri = result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
    // After process death there is no pending result, but the camera has written its output file.
    return movePicture(pendingUri ?? findPickerOutput()?.uri, destination);
  },
};
