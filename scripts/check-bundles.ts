/** Fails unless `dist` holds a Hermes bundle for each phone, free of development and test code. */
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const DIST = join(__dirname, '../dist');
const NOT_FOR_RELEASE = /^\/?(dev|test|bench|scripts)\/|^\/?src\/.*\.test\./;

const readJson = (file: string) => JSON.parse(readFileSync(join(DIST, file), 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundle: string = readJson('metadata.json').fileMetadata[platform].bundle;
  if (!bundle.endsWith('.hbc')) throw new Error(`${bundle} is not Hermes bytecode`);

  const sources: string[] = readJson(`${bundle}.map`).sources;
  // With paths in any other form, the search below would pass by finding nothing.
  if (!sources.includes('/src/root.tsx')) throw new Error(`${bundle}.map lacks /src/root.tsx`);
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);

  const megabytes = (statSync(join(DIST, bundle)).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB from ${sources.length} files, all meant for release`);
}
