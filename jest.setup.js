import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native/pure';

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

// The preset's mock function records every call, and React calls it for every component.
performance.now = Date.now;
// React captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

// A toast, or a request that a test leaves unanswered, has a timeout that would keep the worker alive.
const timeouts = [];
const startTimeout = setTimeout;
global.setTimeout = (...args) => {
  timeouts.push(startTimeout(...args));
  return timeouts.at(-1);
};
afterAll(() => timeouts.forEach((timeout) => clearTimeout(timeout)));

beforeEach(() => AsyncStorage.clear());

let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(async () => {
  // Testing Library's own cleanup first yields to the event loop, so a timer or a response could
  // update the mounted app outside act().
  await cleanupAsync();
  const actWarnings = consoleError.mock.calls.filter(([message]) => /\bact\(/.test(message));
  consoleError.mockRestore();
  expect(actWarnings).toEqual([]);
});
