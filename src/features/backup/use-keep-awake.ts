import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';

import { useDevice } from '@/state/device';

export function useKeepAwake(on: boolean): void {
  const { display } = useDevice();
  useEffect(() => {
    if (!on) return;
    display.keepAwake(true).catch(noop);
    return () => void display.keepAwake(false).catch(noop);
  }, [display, on]);
}
