import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

let originalLevel = null;
let lastOperation = Promise.resolve();

/** Serializes the operations, so that a quick open and close cannot leave the screen bright. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

async function maximizeLevel() {
  // Android restores without the level, and its read throws on some phones.
  if (Platform.OS === 'ios') {
    originalLevel ??= await Brightness.getBrightnessAsync();
  }
  await Brightness.setBrightnessAsync(1);
}

async function restoreLevel() {
  if (Platform.OS === 'android') {
    // Setting a level would keep overriding adaptive brightness.
    await Brightness.restoreSystemBrightnessAsync();
  } else if (originalLevel !== null) {
    await Brightness.setBrightnessAsync(originalLevel);
    originalLevel = null;
  }
}

export const brightness = {
  maximize: () => enqueueOperation(maximizeLevel),
  restore: () => enqueueOperation(restoreLevel),
};
