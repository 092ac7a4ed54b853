/** `npm run dev [-- NAME...]`: prepares the database and starts all processes, or the named ones. */
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const { concurrently } = require('concurrently');

const { ROOT_DIRECTORY, developmentEnvironment: env } = require('./environment');
const serverCommands = require('./serverCommands');

const SHUTDOWN_TIMEOUT_MS = 10_000;
const apiUrl = `http://localhost:${env.API_PORT}`;

const PROCESSES = {
  // Listens on every interface, so that a phone on the same network can connect.
  api: { command: `${serverCommands.api} --host 0.0.0.0 --port ${env.API_PORT} --reload` },
  worker: { command: serverCommands.worker },
  scheduler: { command: serverCommands.scheduler },
  fakes: { command: serverCommands.fakeServices },
  preview: {
    command: `npx expo start --port ${env.PREVIEW_PORT}`,
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  },
  // Expo prints its QR code and reads keys only when it owns the terminal.
  expo: {
    command: `npx expo start --port ${env.EXPO_PORT}`,
    env: { EXPO_PUBLIC_API_PORT: env.API_PORT },
    raw: true,
  },
};

function selectProcesses(names) {
  const knownNames = Object.keys(PROCESSES);
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName) {
    console.error(`Unknown process "${unknownName}". Expected one of: ${knownNames.join(', ')}.`);
    process.exit(2);
  }
  return (names.length > 0 ? names : knownNames).map((name) => ({
    name,
    ...PROCESSES[name],
    env: { ...env, ...PROCESSES[name].env },
  }));
}

function prepareDatabase() {
  const options = { cwd: ROOT_DIRECTORY, env, shell: true, stdio: 'inherit' };
  const { status } = spawnSync(serverCommands.prepareDatabase, options);
  if (status !== 0) process.exit(status ?? 1);
}

const processes = selectProcesses(process.argv.slice(2));
prepareDatabase();
console.log(`\nBrowser preview: http://localhost:${env.PREVIEW_PORT}\nAPI: ${apiUrl}\n`);

const { result } = concurrently(processes, {
  cwd: ROOT_DIRECTORY,
  killOthersOn: ['failure', 'success'],
  killTimeout: SHUTDOWN_TIMEOUT_MS,
  prefixColors: ['auto'],
  successCondition: 'first',
});

// The shutdown timer would otherwise keep this process alive after the others have exited.
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
