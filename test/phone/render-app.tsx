import { ExpoRoot } from 'expo-router';
import { fireEvent, getMockContext, render, screen, waitFor } from 'expo-router/testing-library';

import type { Device } from '@/device/device';
import { DeviceContext } from '@/state/device';

const WAIT_OPTIONS = { timeout: 20_000 };
const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

/** `renderRouter` installs fake timers, which would stall the device's real file and database I/O. */
export function renderApp(device: Device) {
  render(
    <DeviceContext value={device}>
      <ExpoRoot context={getMockContext('./src/app')} location="/" />
    </DeviceContext>,
  );
  // That I/O resolves outside `act`, which React would otherwise report as an error.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export const findText = (text: string | RegExp) => screen.findByText(text, {}, WAIT_OPTIONS);

export const findLabel = (label: string | RegExp) =>
  screen.findByLabelText(label, {}, WAIT_OPTIONS);

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }, WAIT_OPTIONS));
}

/** Jest has no layout engine, and Legend List renders rows only after a `layout` event. */
export function findTimelineRow(name: string | RegExp) {
  return waitFor(() => {
    for (const list of screen.UNSAFE_root.findAll((node) => node.type === 'RCTScrollView')) {
      fireEvent(list, 'layout', { nativeEvent: { layout: LIST_LAYOUT }, persist() {} });
    }
    return screen.getByRole('button', { name });
  }, WAIT_OPTIONS);
}
