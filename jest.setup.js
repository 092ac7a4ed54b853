import AsyncStorage from '@react-native-async-storage/async-storage';

// Each library's own mock replaces its native module.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Only Metro can compile the stylesheet.
jest.mock('./global.css', () => ({}));

beforeEach(() => AsyncStorage.clear());
