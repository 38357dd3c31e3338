import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';
import { Image } from 'react-native';

// Where Node's Buffer exists, @exodus/bytes takes the global TextDecoder for Node's. Expo's reads
// only UTF-8. On Hermes the library recognizes Expo's as a polyfill and decodes by itself.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('expo-video', () => jest.requireActual('./fakeExpoVideo'));

// expo-router's testing library installs Reanimated's own mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// jest-expo's image loader takes a callback, but React Native expects a promise from it.
jest.spyOn(Image, 'getSize').mockImplementation(jest.fn());
