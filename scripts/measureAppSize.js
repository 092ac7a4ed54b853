/** Prints the size of the Android bytecode and assets that `expo export` writes. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { ROOT_DIRECTORY, developmentEnvironment } = require('./environment');

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'zadza-size-'));

function sumMegabytes(filePaths) {
  const sizes = filePaths.map((filePath) => fs.statSync(path.join(outputDirectory, filePath)).size);
  return sizes.reduce((total, size) => total + size, 0) / 1e6;
}

try {
  const options = ['--platform', 'android', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: ROOT_DIRECTORY,
    env: developmentEnvironment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json')));
  const { bundle, assets } = metadata.fileMetadata.android;
  const bytecodeSize = sumMegabytes([bundle]);
  const assetSize = sumMegabytes(assets.map((asset) => asset.path));
  console.log(
    `${(bytecodeSize + assetSize).toFixed(2)} MB: ` +
      `${bytecodeSize.toFixed(2)} MB of bytecode and ${assetSize.toFixed(2)} MB of assets`,
  );
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
