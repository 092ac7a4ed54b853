import { getRandomValues, randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import * as Linking from 'expo-linking';

import { showSystemUi } from './systemUi';

export const system = {
  openSettings: () => showSystemUi(() => Linking.openSettings()),
  /** Rejects if no installed app handles `url`. */
  openUrl: (url) => showSystemUi(() => Linking.openURL(url)),
  /** Returns the model, such as "Pixel 8": the name that an owner gave a phone is personal data. */
  getDeviceName: () => modelName ?? '',
  createUuid: () => randomUUID(),
  createRandomBytes: (length) => getRandomValues(new Uint8Array(length)),
};
