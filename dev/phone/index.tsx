import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { DevSettings } from 'react-native';

import { createNativeDevice } from '@/native/device';
import { App } from '@/root';

import { runChecks, type CheckResult } from '../contracts/checks';
import { localWeather } from '../weather';
import { CheckResults } from './check-results';

const device = { ...createNativeDevice(), weather: localWeather };

function PhoneApp() {
  const [results, setResults] = useState<CheckResult[] | null>(null);

  useEffect(() => {
    DevSettings.addMenuItem('Run contract checks', () => {
      setResults([]);
      void runChecks(device, setResults);
    });
  }, []);

  return (
    <>
      <App device={device} />
      {results && <CheckResults results={results} onClose={() => setResults(null)} />}
    </>
  );
}

registerRootComponent(PhoneApp);
