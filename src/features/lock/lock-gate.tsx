import { noop } from 'es-toolkit/function/noop';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useDevice } from '@/state/device';
import { useSettings } from '@/state/settings';
import { Concealed } from '@/ui/concealed';

import { LockContext } from './lock-context';
import { LockScreen } from './lock-screen';
import { PrivacyCover } from './privacy-cover';
import { useLock } from './use-lock';

/** Overlays the app with the cover or the lock screen. `LockableRoute` removes the content below. */
export function LockGate({ children }: { children: ReactNode }) {
  const { display } = useDevice();
  const { lockEnabled } = useSettings();
  const { lockState, retainedRouteKeys } = useLock();
  const isLocked = lockState.status === 'locked';
  const isConcealed = lockState.status !== 'unlocked';
  const canPrompt = lockState.appState === 'active' && lockState.openPromptCount === 0;

  useEffect(() => {
    if (!lockEnabled) return;
    display.coverInSwitcher(true).catch(noop);
    return () => void display.coverInSwitcher(false).catch(noop);
  }, [display, lockEnabled]);

  useEffect(() => {
    if (isLocked) display.dismissSystemSheets().catch(noop);
  }, [display, isLocked]);

  // The keyboard renders above any overlay, and its suggestions can reveal typed text.
  useEffect(() => {
    if (isConcealed) Keyboard.dismiss();
  }, [isConcealed]);

  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      // `exitApp` can destroy the activity, which would discard the retained routes' state.
      if (retainedRouteKeys.length === 0) BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked, retainedRouteKeys]);

  return (
    <>
      <View collapsable={false} aria-hidden={isConcealed} style={styles.app}>
        <Concealed value={isConcealed}>
          <LockContext value={{ isLocked, retainedRouteKeys }}>{children}</LockContext>
        </Concealed>
      </View>
      {isConcealed && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {isLocked ? <LockScreen canPrompt={canPrompt} /> : <PrivacyCover />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
