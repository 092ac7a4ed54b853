import { createFakeBrightness } from './brightness';
import { createFakeBrowser } from './browser';
import { createFakeCamera } from './camera';
import { createFakeContacts } from './contacts';
import { createFakeHaptics } from './haptics';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakeSecureStore } from './secureStore';
import { createFakeSharing } from './sharing';
import { createFakeSystem } from './system';
import { createFakeWebSocket } from './webSocket';

/** Creates a fake of each adapter in src/device/, with the extra members that tests control. */
export function createFakeDevice() {
  return {
    brightness: createFakeBrightness(),
    browser: createFakeBrowser(),
    camera: createFakeCamera(),
    contacts: createFakeContacts(),
    haptics: createFakeHaptics(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(),
    system: createFakeSystem(),
    webSocket: createFakeWebSocket(),
  };
}
