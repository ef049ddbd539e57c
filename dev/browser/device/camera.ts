import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { Camera } from '@/device/camera';
import { store } from './files';
import * as opfs from './opfs';
import { standIns } from './state';

const LEFT_PHOTO = 'left-by-camera';

export const leavePhoto = (bytes: Uint8Array) => opfs.writeAt(LEFT_PHOTO, bytes);

export const camera: Camera = {
  async pick(source, destination) {
    const state = source === 'camera' ? standIns.get().camera : 'allowed';
    if (state === 'refused') return 'denied';
    if (state === 'broken') throw new Error('The camera could not start');
    // With no recent tap the browser opens no file chooser, and the picker would wait for ever.
    if (!navigator.userActivation.isActive) return 'cancelled';

    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
    if (!asset?.file) return 'cancelled';
    URL.revokeObjectURL(asset.uri);
    await store(destination, asset.file);
    return 'picked';
  },

  async recover(destination) {
    const photo = await opfs.find(LEFT_PHOTO);
    if (photo) await opfs.moveTo(photo, destination);
    return photo !== null;
  },
};
