import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Runs `callback(device, argument)` in the page with the fake adapters, and returns its result. */
export async function controlDevice(page, callback, argument) {
  const device = await page.waitForFunction(() => window.fakeDevice);
  return device.evaluate(callback, argument);
}

/** Waits until the scanner is on screen, then shows it a QR code that contains `text`. */
export async function scanQrCode(page, text) {
  await page.waitForFunction(() => window.fakeDevice?.camera.getIsScanning());
  await controlDevice(page, ({ camera }, code) => camera.scanText(code), text);
}

/** Waits until a screenshot of `page` contains a readable QR code; returns `{data, version}`. */
export async function readQrCode(page) {
  let qrCode;
  await expect(async () => {
    const { data, width, height } = PNG.sync.read(await page.screenshot());
    qrCode = jsQR(data, width, height, { inversionAttempts: 'dontInvert' });
    expect(qrCode, 'a readable QR code on the screen').not.toBeNull();
  }).toPass({ timeout: 20_000 });
  return qrCode;
}

/** Returns the text of the QR code on `page`. */
export async function decodeQrCode(page) {
  return (await readQrCode(page)).data;
}
