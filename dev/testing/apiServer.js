// Importing this module runs the in-memory API server around each test of the importing file.
import { createApiServer } from '../api/server';
import { findSchemaViolation } from './openApi';

const violations = [];

async function checkResponse(request, response) {
  const violation = response
    ? await findSchemaViolation(request, response)
    : 'dev/api/ has no handler for it';
  if (violation) {
    violations.push(`${request.method} ${request.path}: ${violation}`);
  }
}

export const apiServer = createApiServer({ onResponse: checkResponse });

beforeAll(() => apiServer.listen());
beforeEach(() => apiServer.reset());
afterEach(() => expect(violations.splice(0)).toEqual([]));
afterAll(() => apiServer.close());
