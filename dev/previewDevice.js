import jsQR from 'jsqr';

import { webSocket } from '../src/device/webSocket';
import { createFakeDevice } from './device';
import { createFakeSecureStore } from './device/secureStore';
import { createBrowserPasskeys, createLocalSocialSignIn } from './previewSignIn';

const POPUP_POLL_INTERVAL_MS = 200;

function followOnlineState(network) {
  const isAirplaneMode = () => sessionStorage.getItem('isAirplaneMode') === 'true';
  const updateState = () => network.setIsConnected(navigator.onLine && !isAirplaneMode());
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  updateState();
}

async function decodeQrImage(file) {
  const image = await createImageBitmap(file);
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data, width, height } = context.getImageData(0, 0, image.width, image.height);
  return jsQR(data, width, height)?.data;
}

/** Treats pasted text, or a pasted screenshot of a QR code, as a camera frame. */
function scanOnPaste(camera) {
  window.addEventListener('paste', async ({ target, clipboardData }) => {
    if (target instanceof HTMLInputElement) return;
    const [file] = clipboardData.files;
    const text = file ? await decodeQrImage(file) : clipboardData.getData('text');
    if (text) camera.scanText(text);
  });
}

/** Shows the in-app browser's page in a popup; closing the popup returns to the app. */
function addPopup(browser) {
  return {
    ...browser,
    openPage(url) {
      const popup = window.open(url, '_blank', 'popup,width=390,height=844');
      const timer = setInterval(() => popup?.closed && browser.closePage(), POPUP_POLL_INTERVAL_MS);
      return browser.openPage(url).finally(() => {
        clearInterval(timer);
        popup?.close();
      });
    },
  };
}

/** Creates the fake adapters and connects them to the browser that shows the preview. */
export function createPreviewDevice(apiUrl) {
  const device = createFakeDevice();
  followOnlineState(device.network);
  scanOnPaste(device.camera);
  return {
    ...device,
    browser: addPopup(device.browser),
    passkeys: createBrowserPasskeys(),
    secureStore: createFakeSecureStore(localStorage),
    socialSignIn: createLocalSocialSignIn(apiUrl),
    webSocket,
  };
}
