import { jest } from '@jest/globals';

// expo-router's testing library installs Reanimated's mock, which omits `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
