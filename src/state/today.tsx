import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { MINUTE_MS, type DayKey } from '@/domain/days';
import { today } from '@/journal/journal';

import { useDevice, useOnAppState } from './device';

const TodayContext = createContext<DayKey>('');

/** Looks on each minute and on each return, which covers midnight, travel and a changed clock. */
export function TodayProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [day, setDay] = useState(() => today(device));

  useOnAppState(() => setDay(today(device)));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const waitForNextMinute = () => {
      timer = setTimeout(
        () => {
          setDay(today(device));
          waitForNextMinute();
        },
        MINUTE_MS - (device.clock.now() % MINUTE_MS),
      );
    };
    waitForNextMinute();
    return () => clearTimeout(timer);
  }, [device]);

  return <TodayContext value={day}>{children}</TodayContext>;
}

export const useToday = (): DayKey => use(TodayContext);
