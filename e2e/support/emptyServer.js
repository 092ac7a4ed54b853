import { spawn } from 'node:child_process';

import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';
import serverCommands from '../../scripts/serverCommands';
import { environment as sharedEnvironment } from './environment';
import { runManagementCommandWith } from './server';

const PORT_OFFSET = 4;
const STARTUP_TIMEOUT_MS = 120_000;

function createEnvironment() {
  const port = String(Number(sharedEnvironment.API_PORT) + PORT_OFFSET);
  const databaseUrl = new URL(sharedEnvironment.DATABASE_URL);
  databaseUrl.pathname += '_empty';
  return {
    ...sharedEnvironment,
    API_PORT: port,
    PUBLIC_URL: `http://localhost:${port}`,
    DATABASE_URL: databaseUrl.href,
  };
}

/**
 * A fixture: a second API and worker on a new database without demo data.
 * It provides `{url, runManagementCommand}`.
 */
export async function provideEmptyServer({ request }, provideFixture) {
  const environment = createEnvironment();
  const url = environment.PUBLIC_URL;
  const runManagementCommand = (...args) => runManagementCommandWith(environment, args);
  await runManagementCommand('prepare_database', '--reset', '--empty');

  const options = { cwd: ROOT_DIRECTORY, env: environment, stdio: 'ignore' };
  const processes = [
    `${serverCommands.api} --port ${environment.API_PORT}`,
    serverCommands.worker,
  ].map((command) => spawn(command, { ...options, shell: true, detached: true }));
  try {
    await expect(async () => expect(await request.get(`${url}/ready`)).toBeOK()).toPass({
      timeout: STARTUP_TIMEOUT_MS,
    });
    await provideFixture({ url, runManagementCommand });
  } finally {
    processes.forEach(({ pid }) => process.kill(-pid));
  }
}
