import '@expo/metro-runtime';
import { Toaster } from 'burnt/web';
import { noop } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';
import type { Device } from '@/device/device';
import { loadGazetteer } from '@/journal/places/gazetteer';
import { App } from '@/root';
import { createStore } from './device/state';
import { fitWindowToFrame } from './frame';
import { launch } from './launch';
import { mountPanel } from './panel/panel';

const page = createStore<{ notice: string; device?: Device }>({ notice: '' });

function BrowserApp() {
  const { notice, device } = useSyncExternalStore(page.subscribe, page.get);
  if (!device) {
    return (
      <p className="notice" role="status">
        {notice}
      </p>
    );
  }
  return (
    <>
      <App device={device} />
      <Toaster className="toaster" position="top-center" theme="system" />
    </>
  );
}

fitWindowToFrame();
registerRootComponent(BrowserApp);

launch((notice) => page.set({ notice })).then(
  (phone) => {
    window.phone = phone;
    page.set({ device: phone.device });
    mountPanel();
    // A phone has the town list installed, so have it here before the browser goes offline.
    requestIdleCallback(() => void loadGazetteer().catch(noop), { timeout: 1000 });
  },
  (error: Error) => {
    page.set({ notice: `The app could not start. ${error.message}` });
    reportError(error);
  },
);
