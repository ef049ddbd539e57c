import sharp from 'sharp';
import type { Journal } from '@/journal/journal';
import { loadSample, type Painter, type Sample } from '../../dev/sample-journal/load';

const paint: Painter = async (svg, longEdge) =>
  new Uint8Array(await sharp(Buffer.from(svg)).resize(longEdge).jpeg().toBuffer());

/** Loads a sample journal in Node. */
export const seedJournal = (journal: Journal, sample: Sample) => loadSample(journal, sample, paint);
