// Importing this module runs the in-memory API server around each test of the importing file.
import { createApiServer } from '../api/server';

const violations = [];

async function checkResponse(request, response) {
  if (!response) {
    violations.push(`${request.method} ${request.path} has no handler in dev/api/`);
  }
}

export const apiServer = createApiServer({ onResponse: checkResponse });

beforeAll(() => apiServer.listen());
beforeEach(() => apiServer.reset());
afterEach(() => expect(violations.splice(0)).toEqual([]));
afterAll(() => apiServer.close());
