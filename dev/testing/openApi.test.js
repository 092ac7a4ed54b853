import { HttpResponse } from 'msw';

import { buildPass } from '../api/fixtures';
import { findSchemaViolation } from './openApi';

const request = { method: 'GET', path: '/passes/1' };

test('accepts a response that matches the schema', async () => {
  expect(await findSchemaViolation(request, HttpResponse.json(buildPass()))).toBeNull();
});

test('names a field of the wrong type', async () => {
  const response = HttpResponse.json(buildPass({ remainingLitres: 20 }));

  expect(await findSchemaViolation(request, response)).toMatch(/remainingLitres must be string/);
});

test('rejects a route that the server does not have', async () => {
  const violation = await findSchemaViolation(
    { method: 'GET', path: '/unknown' },
    HttpResponse.json({}),
  );

  expect(violation).toMatch(/no such route/);
});
