import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalNotification } from '@/device/notifications';
import { getReminderTimes } from '@/domain/reminder';
import { readLoggedDays } from '@/journal/reminder';
import { useDevice, useOnAppState } from '@/state/device';
import { useJournalQuery } from '@/state/journal';
import { useSettings } from '@/state/settings';
import { useToday } from '@/state/today';

/** Keeps up to 60 native scheduling calls off the launch path. */
const STARTUP_DELAY_MS = 1000;

/** Reschedules the notifications when the entries, settings, date, time zone or language change. */
export function ReminderScheduler() {
  const { t } = useTranslation();
  const { clock, notifications } = useDevice();
  const { reminderEnabled, reminderMinute } = useSettings();
  const today = useToday();
  const lastSchedule = useRef<LocalNotification[] | null>(null);

  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), STARTUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const loggedDays = useJournalQuery(
    ['entries', 'loggedDays', today],
    (journal) => readLoggedDays(journal, today),
    {
      enabled: hasStarted && reminderEnabled,
    },
  );

  function replaceSchedule(times: number[]) {
    const schedule = times.map((at) => ({
      at,
      title: t('reminder.title'),
      body: t('reminder.body'),
    }));
    if (isEqual(schedule, lastSchedule.current)) return;
    lastSchedule.current = schedule;
    notifications.replaceAll(schedule, t('reminder.label')).catch(() => {
      // Clearing `lastSchedule` makes the next `syncSchedule` call retry.
      lastSchedule.current = null;
    });
  }

  function syncSchedule() {
    if (!hasStarted) return;
    if (!reminderEnabled) return replaceSchedule([]);
    if (!loggedDays) return;
    replaceSchedule(
      getReminderTimes({
        now: clock.now(),
        timeZone: clock.timeZone(),
        minuteOfDay: reminderMinute,
        loggedDays,
      }),
    );
  }

  const onInputChange = useEffectEvent(syncSchedule);
  useEffect(
    () => onInputChange(),
    [hasStarted, reminderEnabled, reminderMinute, today, loggedDays, t],
  );
  useOnAppState((appState) => {
    if (appState === 'active') syncSchedule();
  });

  return null;
}
