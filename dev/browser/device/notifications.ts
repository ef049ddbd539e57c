import type { Notifications } from '@/device/notifications';
import { createEmitter } from '../../stand-ins/emitter';
import { observed, standIns } from './state';

const taps = createEmitter();
let unreported = false;

/** A tap that comes before the app listens, as at launch, waits for it. */
export function tapNotification() {
  unreported = true;
  taps.emit();
}

const isAllowed = async () => standIns.get().notifications === 'allowed';

export const notifications: Notifications = {
  hasPermission: isAllowed,
  requestPermission: isAllowed,
  replaceAll: async (scheduled) => observed.set({ scheduled }),
  onTap(listener) {
    function report() {
      if (!unreported) return;
      unreported = false;
      listener();
    }
    queueMicrotask(taps.emit);
    return taps.subscribe(report);
  },
};
