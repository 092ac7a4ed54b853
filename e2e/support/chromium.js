import fs from 'node:fs';
import path from 'node:path';

// The headless shell opens a page with half the CPU time, because it builds no browser window.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH, or the first of EXECUTABLE_NAMES that is on PATH. */
export function findChromium() {
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set.');
  return executablePath;
}
