import '@expo/metro-runtime';
import { Toaster } from 'burnt/web';
import { noop } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';
import type { Device } from '@/device/device';
import { App } from '@/root';
import { createStore } from './device/state';
import { fitWindowToFrame } from './frame';
import { launch } from './launch';
import { mountPanel } from './panel/panel';

const ABOVE_TAB_BAR = { bottom: 92 };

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
      <Toaster
        className="toaster"
        position="bottom-center"
        offset={ABOVE_TAB_BAR}
        mobileOffset={ABOVE_TAB_BAR}
        theme="system"
      />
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
    // The page also idles while the database opens, which is too early.
    setTimeout(() => requestIdleCallback(() => void phone.install().catch(noop)), 2000);
  },
  (error: Error) => {
    page.set({ notice: `The app could not start. ${error.message}` });
    reportError(error);
  },
);
