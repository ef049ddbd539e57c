import { utimesSync } from 'node:fs';
import { expect, test, vi } from 'vitest';

import { coded } from './expo-file-system';
import { loadAdapter } from './phone';

async function load(os) {
  const picker = {
    requestCameraPermissionsAsync: vi.fn(async () => ({ granted: true })),
    launchCameraAsync: vi.fn(),
    launchImageLibraryAsync: vi.fn(async () => ({ canceled: true, assets: null })),
    getPendingResultAsync: vi.fn(async () => null),
  };
  const phone = await loadAdapter('camera', os, { 'expo-image-picker': picker });
  const createResult = () => ({
    canceled: false,
    assets: [{ uri: phone.put('Caches/ImagePicker/new') }],
  });
  return { ...phone, picker, createResult };
}

test('a picked photo ends up as the only copy', async () => {
  const { camera, picker, createResult, put, has, folderAt } = await load('android');
  picker.launchCameraAsync.mockImplementation(async () => {
    put('Caches/ImagePicker/raw');
    return createResult();
  });
  expect(await camera.pick('camera', 'temp/work/photo')).toBe('picked');
  expect(has('Caches/temp/work/photo')).toBe(true);
  expect(folderAt('Caches/ImagePicker').list()).toEqual([]);
});

test('the gallery asks for no permission', async () => {
  const { camera, picker } = await load('ios');
  expect(await camera.pick('gallery', 'temp/photo')).toBe('cancelled');
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a refused camera, or refused storage on an old Android, is "denied"', async () => {
  const { camera, picker } = await load('android');
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await camera.pick('camera', 'temp/photo')).toBe('denied');
  picker.launchCameraAsync.mockRejectedValue(coded('ERR_USER_REJECTED_PERMISSIONS'));
  expect(await camera.pick('camera', 'temp/photo')).toBe('denied');
});

test('iOS never starts a camera that is not there', async () => {
  const { camera, picker, swift } = await load('ios');
  swift.hasCamera.mockResolvedValue(false);
  await expect(camera.pick('camera', 'temp/photo')).rejects.toThrow('no camera');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the cleanup at launch removes only files older than its cutoff', async () => {
  const { put, has } = await load('android');
  put('Caches/ImagePicker/new');
  utimesSync(new URL(put('Caches/ImagePicker/old')), 1, 1);

  (await import('@/native/leftovers')).removeLeftovers(2000);

  expect([has('Caches/ImagePicker/old'), has('Caches/ImagePicker/new')]).toEqual([false, true]);
});

test("recover takes the picker's pending result", async () => {
  const { camera, picker, createResult, has } = await load('android');
  picker.getPendingResultAsync.mockImplementation(async () => createResult());

  expect(await camera.recover('temp/photo')).toBe(true);
  expect(has('Caches/temp/photo')).toBe(true);
});

test("after process death, recover takes the camera's output file", async () => {
  const { camera, put, has } = await load('android');
  put('Caches/ImagePicker/output.jpg');

  expect(await camera.recover('temp/photo')).toBe(true);
  expect(has('Caches/temp/photo')).toBe(true);
});

test('recover ignores the empty output file of a cancelled capture', async () => {
  const { camera, put } = await load('android');
  put('Caches/ImagePicker/output.jpg', '');

  expect(await camera.recover('temp/photo')).toBe(false);
});

test('cancelling the picker does not reload the app', async () => {
  const { camera, reloadAppAsync } = await load('android');

  await camera.pick('gallery', 'temp/photo');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('the app reloads when an earlier launch never settled and blocks the picker', async () => {
  const { camera, picker, reloadAppAsync } = await load('android');
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  void camera.pick('camera', 'temp/photo');

  await camera.pick('gallery', 'temp/photo');

  expect(reloadAppAsync).toHaveBeenCalledOnce();
});
