import type { Device } from '@/device/device';
import { openJournal } from '@/journal/open';
import { updateSettings } from '@/journal/settings';
import { loadSample, type Painter } from '../sample-journal/load';
import { encodeJpeg } from './device/images';
import type { LaunchRequest } from './protocol';

const paint: Painter = async (svg, longEdge) => {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([svg], { type: 'image/svg+xml' }));
  await image.decode();
  URL.revokeObjectURL(image.src);
  return encodeJpeg(image, { longEdge, quality: 0.8 });
};

/** Writes what a launch asks for, before the app opens the journal. Gives the added entries. */
export async function prepareJournal(
  device: Device,
  { seed = [], settings }: LaunchRequest,
  onProgress: (fraction: number) => void,
) {
  const journal = await openJournal(device);
  try {
    if (settings) await updateSettings(journal, settings);
    return await loadSample(journal, seed, paint, onProgress);
  } finally {
    await journal.close();
  }
}
