import { ExpoRoot } from 'expo-router';

import type { Device } from '@/device/device';
import { DeviceContext } from '@/state/device';

const routes = require.context('./app');

export function App({ device }: { device: Device }) {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
