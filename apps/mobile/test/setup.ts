import AsyncStorage from '@react-native-async-storage/async-storage';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Reanimated's mock lacks useReducedMotion. expo-router's testing library loads it by this path.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// Otherwise every test of a screen would also render the four hidden tabs.
jest.mock('../src/shell/useTabPreloading');

// The preset's mock records each call, and React makes several for each component.
performance.now = Date.now;
// React records a stack for each element, which at Jest's limit of 100 frames dominates a render.
Error.stackTraceLimit = 10;

// react-native-modal causes this deprecation warning in every file that opens a sheet.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated'))
    printWarning(...values);
};

beforeEach(() => AsyncStorage.clear());
