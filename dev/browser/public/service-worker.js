// Serves the app's private files at /stored/…, which gives image views a plain address for each.
const PREFIX = '/stored/';
const SQLITE_WASM = new URLSearchParams(self.location.search).get('wasm');

async function respond(path) {
  const names = path.split('/').map(decodeURIComponent);
  const fileName = names.pop();
  try {
    let folder = await navigator.storage.getDirectory();
    for (const name of names) folder = await folder.getDirectoryHandle(name);
    const file = await (await folder.getFileHandle(fileName)).getFile();
    return new Response(await file.arrayBuffer(), {
      headers: { 'Cache-Control': 'no-store', 'Content-Type': 'image/jpeg' },
    });
  } catch {
    return new Response(null, { status: 404 });
  }
}

self.addEventListener('install', () => self.skipWaiting());

// A first visit and a hard reload both start without a worker, so the page asks to be claimed.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(PREFIX)) event.respondWith(respond(pathname.slice(PREFIX.length)));
  // SQLite first looks beside its script, and fills the console with errors if nothing is there.
  else if (pathname.endsWith('/sqlite3.wasm')) event.respondWith(fetch(SQLITE_WASM));
});
