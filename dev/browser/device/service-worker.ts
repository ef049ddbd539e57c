import sqliteWasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';

/** Resolves once the addresses from `files.uri` load in this page. */
export async function startServiceWorker() {
  const { serviceWorker } = navigator;
  const script = `${location.origin}/service-worker.js?wasm=${encodeURIComponent(sqliteWasm)}`;
  const isInControl = () => serviceWorker.controller?.scriptURL === script;
  if (isInControl()) return;

  await serviceWorker.register(script);
  const { active } = await serviceWorker.ready;
  while (!isInControl()) {
    await new Promise((resolve) => {
      serviceWorker.addEventListener('controllerchange', resolve, { once: true });
      active?.postMessage('claim');
    });
  }
}
