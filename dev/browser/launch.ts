import { loadGazetteer } from '@/journal/places/gazetteer';
import { leavePhoto } from './device/camera';
import { query, waitForPool } from './device/database';
import { createBrowserDevice } from './device/device';
import { emptyOutbox } from './device/documents';
import { tapNotification } from './device/notifications';
import { startServiceWorker } from './device/service-worker';
import { observed, standIns } from './device/state';
import { followPageVisibility, jumpClock, setAppState } from './device/time';
import { prepareJournal } from './prepare-journal';
import { LAUNCH_KEY, type LaunchRequest, type Phone } from './protocol';

export function relaunch(request: LaunchRequest) {
  sessionStorage.setItem(LAUNCH_KEY, JSON.stringify(request));
  location.assign('/');
}

function takeRequest(): LaunchRequest {
  const request = sessionStorage.getItem(LAUNCH_KEY);
  sessionStorage.removeItem(LAUNCH_KEY);
  return JSON.parse(request ?? '{}');
}

/** Only one tab can have the database open. The turn lasts as long as the page. */
async function waitForTurn(onWait: () => void) {
  const timer = setTimeout(onWait, 1000);
  await new Promise((granted) => {
    void navigator.locks.request('journal', () => new Promise(() => granted(true)));
  });
  clearTimeout(timer);
}

/** Does what a phone has done by the time an app starts. `say` explains any long wait. */
export async function launch(say: (notice: string) => void): Promise<Phone> {
  if (!isSecureContext) throw new Error('Open this page at localhost or over HTTPS.');
  const request = takeRequest();
  followPageVisibility();

  await waitForTurn(() =>
    say('The journal is open in another tab. Close that one to use it here.'),
  );
  say('');
  await Promise.all([startServiceWorker(), emptyOutbox().then(waitForPool)]);

  const showProgress = (fraction: number) =>
    say(`Drawing a sample journal… ${Math.round(fraction * 100)}%`);
  const seeded =
    request.seed || request.settings
      ? await prepareJournal(createBrowserDevice(), request, showProgress)
      : [];

  standIns.set(request.standIns ?? {});
  if (request.fromNotification) tapNotification();

  const device = createBrowserDevice();
  return {
    device,
    seeded,
    set: standIns.set,
    observed: observed.get,
    setAppState,
    jumpClock,
    tapNotification,
    leavePhoto,
    query,
    install: async () => void (await loadGazetteer()),
    runContracts: async () => (await import('../contracts/checks')).runChecks(device),
  };
}
