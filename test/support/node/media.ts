import { copyFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import type { Camera } from '@/device/camera';
import type { Documents } from '@/device/documents';
import type { Files, Path } from '@/device/files';
import type { Images } from '@/device/images';
import { drawPhoto } from '../photos';
import { tempFolder } from '../temp-folder';
import type { Controls } from './controls';

export function createNodeCamera(files: Files, controls: Controls): Camera {
  return {
    async pick(_source, destination) {
      const { photo } = controls;
      if (photo === 'broken') throw new Error('The camera could not start');
      if (photo === 'cancelled' || photo === 'denied') return photo;
      await files.write(destination, photo === 'drawn' ? await drawPhoto() : photo);
      return 'picked';
    },
    async recover(destination) {
      const photo = controls.recoveredPhoto;
      controls.recoveredPhoto = null;
      if (photo) await files.write(destination, photo);
      return photo !== null;
    },
  };
}

export function createNodeImages(files: Files): Images {
  return {
    async toJpeg(source, { longEdge, quality }) {
      const jpeg = await sharp(await files.read(source))
        .autoOrient()
        .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        // The phone's compressor copies the tags too, GPS included.
        .keepMetadata()
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer();
      return new Uint8Array(jpeg);
    },
    clearCaches: async () => {},
  };
}

export function createNodeDocuments(
  files: Files,
  resolve: (path: Path) => string,
  controls: Controls,
): Documents {
  async function copyOut(file: Path) {
    const copy = join(tempFolder(), basename(file));
    await copyFile(resolve(file), copy);
    return copy;
  }

  return {
    async pick(destination) {
      const { pickedFile } = controls;
      if (pickedFile === null) return null;
      await files.write(destination, '');
      await copyFile(pickedFile, resolve(destination));
      return { name: basename(pickedFile) };
    },
    share: async (file) => void controls.sharedFiles.push(await copyOut(file)),
    async saveToFolder(file) {
      if (controls.saveCancelled) return 'cancelled';
      controls.savedFiles.push(await copyOut(file));
      return 'saved';
    },
  };
}
