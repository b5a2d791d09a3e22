import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Dimensions, NativeModules } from 'react-native';

import { resetTrackPlayerModule, trackPlayerModule } from './doubles/FakeTrackPlayerModule';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// Reanimated's mock, which expo-router/testing-library also installs, lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// An icon whose font is not loaded sets state asynchronously, outside act().
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

NativeModules.TrackPlayer = trackPlayerModule;

beforeEach(() => AsyncStorage.clear());
// React Native's mock reports fontScale 2, which would select every screen's large-text layout.
beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));
beforeEach(resetTrackPlayerModule);
