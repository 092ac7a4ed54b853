import { developmentEnvironment } from '../../scripts/environment';

const PORT_OFFSET = 5;

/** With E2E_REUSE_SERVERS=1 the tests use the processes and the database of `npm run dev`. */
export const isReusingServers = process.env.E2E_REUSE_SERVERS === '1';

/** Derives separate ports and a separate database, so that the tests can run beside `npm run dev`. */
function createIsolatedEnvironment(base) {
  const offsetPort = (name) => String(Number(base[name]) + PORT_OFFSET);
  const databaseUrl = new URL(base.DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  return {
    ...base,
    API_PORT: offsetPort('API_PORT'),
    FAKE_SERVICES_PORT: offsetPort('FAKE_SERVICES_PORT'),
    PREVIEW_PORT: offsetPort('PREVIEW_PORT'),
    PUBLIC_URL: `http://localhost:${offsetPort('API_PORT')}`,
    DATABASE_URL: databaseUrl.href,
  };
}

export const environment = isReusingServers
  ? developmentEnvironment
  : createIsolatedEnvironment(developmentEnvironment);

export const API_URL = `http://localhost:${environment.API_PORT}`;
export const FAKE_SERVICES_URL = `http://localhost:${environment.FAKE_SERVICES_PORT}`;
export const PREVIEW_URL = `http://localhost:${environment.PREVIEW_PORT}`;
