import { biometrics } from './biometrics';
import { brightness } from './brightness';
import { browser } from './browser';
import { camera } from './camera';
import { contacts } from './contacts';
import { crashReporter } from './crashReporter';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { map } from './map';
import { network } from './network';
import { passkeys } from './passkeys';
import { screenCapture } from './screenCapture';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { socialSignIn } from './socialSignIn';
import { system } from './system';
import { systemUi } from './systemUi';
import { webSocket } from './webSocket';

/** The real adapters. Only the production entry imports them; screens call `useDevice`. */
export const device = {
  biometrics,
  brightness,
  browser,
  camera,
  contacts,
  crashReporter,
  files,
  haptics,
  location,
  map,
  network,
  passkeys,
  screenCapture,
  secureStore,
  sharing,
  socialSignIn,
  system,
  systemUi,
  webSocket,
};
