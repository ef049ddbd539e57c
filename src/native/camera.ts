import { delay } from 'es-toolkit/promise';
import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import * as Picker from 'expo-image-picker';

import type { Camera, PhotoSource } from '@/device/camera';
import type { Path } from '@/device/files';

import { errorCode } from './error-code';
import { ios } from './ios';
import { removeLeftovers } from './leftovers';
import { prepare } from './paths';

// At full quality the picker copies the file instead of decoding it.
const OPTIONS: Picker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** On Android the pending result is delivered shortly after the activity is recreated. */
const PENDING_RESULT_DELAY_MS = 500;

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
  pendingLaunchCount++;
  try {
    // The system photo picker needs no permission.
    return await (source === 'camera' ? takePhoto() : Picker.launchImageLibraryAsync(OPTIONS));
  } finally {
    pendingLaunchCount--;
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
    const result = await launchPicker(source);
    if (result === 'denied') return result;
    if (await claim(result, destination)) return 'picked';
    // If Android destroyed the activity during an earlier launch, that promise never settles and
    // the module's `isPickerOpen` flag cancels every later launch. Only a reload resets the flag.
    if (!ios && pendingLaunchCount > 0) await reloadAppAsync();
    return 'cancelled';
  },

  async recover(destination) {
    if (ios) return false;
    await delay(PENDING_RESULT_DELAY_MS);
    const result = await Picker.getPendingResultAsync();
    return result && 'assets' in result ? claim(result, destination) : false;
  },
};
