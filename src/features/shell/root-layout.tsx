import { JournalGate } from './journal-gate';
import { RootStack } from './root-stack';
import { Surroundings } from './surroundings';
import { Upkeep } from './upkeep';

export function RootLayout() {
  return (
    <Surroundings>
      <JournalGate>
        <RootStack />
        <Upkeep />
      </JournalGate>
    </Surroundings>
  );
}
