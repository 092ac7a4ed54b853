import { brightness } from './brightness';
import { browser } from './browser';
import { camera } from './camera';
import { contacts } from './contacts';
import { haptics } from './haptics';
import { location } from './location';
import { map } from './map';
import { network } from './network';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { system } from './system';
import { webSocket } from './webSocket';

/** The real adapters. Only the production entry imports them; screens call `useDevice`. */
export const device = {
  brightness,
  browser,
  camera,
  contacts,
  haptics,
  location,
  map,
  network,
  secureStore,
  sharing,
  system,
  webSocket,
};
