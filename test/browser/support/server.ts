import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

const DIST = join(__dirname, '../../../dev/browser/dist');

/** Serves the built app on a free port. */
export async function serveApp() {
  if (!existsSync(join(DIST, 'index.html'))) throw new Error('Run `npm run build:web` first.');
  const server = createServer(sirv(DIST, { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
