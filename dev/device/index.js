import { createFakeBiometrics } from './biometrics';
import { createFakeBrightness } from './brightness';
import { createFakeBrowser } from './browser';
import { createFakeCamera } from './camera';
import { createFakeContacts } from './contacts';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakePasskeys } from './passkeys';
import { createFakeScreenCapture } from './screenCapture';
import { createFakeSecureStore } from './secureStore';
import { createFakeSharing } from './sharing';
import { createFakeSocialSignIn } from './socialSignIn';
import { createFakeSystem } from './system';
import { createFakeWebSocket } from './webSocket';

/** Creates a fake of each adapter in src/device/, with the extra members that tests control. */
export function createFakeDevice() {
  return {
    biometrics: createFakeBiometrics(),
    brightness: createFakeBrightness(),
    browser: createFakeBrowser(),
    camera: createFakeCamera(),
    contacts: createFakeContacts(),
    crashReporter: createFakeCrashReporter(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    passkeys: createFakePasskeys(),
    screenCapture: createFakeScreenCapture(),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(),
    socialSignIn: createFakeSocialSignIn(),
    system: createFakeSystem(),
    systemUi: { isOpen: () => false },
    webSocket: createFakeWebSocket(),
  };
}
