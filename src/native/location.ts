import * as Position from 'expo-location';
import { Platform } from 'react-native';

import type { Location } from '@/device/location';

/** A fix this fresh (ms) and this close (m) names the same town as a new one, with no wait. */
const RECENT = { maxAge: 60_000, requiredAccuracy: 500 };

export const location: Location = {
  async requestPermission() {
    // Android reports a lapsed "Only this time" as refused, so `canAskAgain` decides. Asking while
    // granted would press the user to trade an approximate position for a precise one.
    const { granted, canAskAgain } = await Position.getForegroundPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await Position.requestForegroundPermissionsAsync()).granted;
  },

  async currentPosition() {
    const { coords } =
      (await Position.getLastKnownPositionAsync(RECENT)) ??
      (await Position.getCurrentPositionAsync({
        // Below High, Android leaves GPS off and so gets no fix offline. iOS would only take longer.
        accuracy: Platform.OS === 'android' ? Position.Accuracy.High : Position.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
