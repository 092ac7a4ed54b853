import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import { brightness } from './brightness';

jest.mock('expo-brightness');

const USER_LEVEL = 0.4;
let currentLevel;

beforeEach(() => {
  currentLevel = USER_LEVEL;
  Brightness.getBrightnessAsync.mockImplementation(async () => currentLevel);
  Brightness.setBrightnessAsync.mockImplementation(async (level) => {
    currentLevel = level;
  });
  // The native function exists on Android only.
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
    if (Platform.OS === 'android') currentLevel = USER_LEVEL;
  });
});

afterEach(() => brightness.restore());

test('maximize sets full brightness', async () => {
  await brightness.maximize();

  expect(currentLevel).toBe(1);
});

test('restore returns to the level before the first of two maximize calls', async () => {
  await brightness.maximize();
  await brightness.maximize();

  await brightness.restore();

  expect(currentLevel).toBe(USER_LEVEL);
});

test('restore takes effect when it is called before maximize has finished', async () => {
  await Promise.all([brightness.maximize(), brightness.restore()]);

  expect(currentLevel).toBe(USER_LEVEL);
});

test('maximize works on an Android phone whose level cannot be read', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  Brightness.getBrightnessAsync.mockRejectedValue(new Error('SettingNotFoundException'));

  await brightness.maximize();
  platform.restore();

  expect(currentLevel).toBe(1);
});
