import { LockGate } from '@/features/lock/lock-gate';
import { ReminderScheduler } from '@/features/reminder/reminder-scheduler';
import { ReminderTapHandler } from '@/features/reminder/reminder-tap-handler';

import { JournalGate } from './journal-gate';
import { RootStack } from './root-stack';
import { Surroundings } from './surroundings';
import { Upkeep } from './upkeep';

export function RootLayout() {
  return (
    <Surroundings>
      <JournalGate>
        <LockGate>
          <RootStack />
          <ReminderTapHandler />
        </LockGate>
        <ReminderScheduler />
        <Upkeep />
      </JournalGate>
    </Surroundings>
  );
}
