// No type checker reads the endpoints' JSDoc, so these tests keep it complete and current.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const readSource = (filePath) => readFileSync(path.join(__dirname, filePath), 'utf8');

const apiSource = readdirSync(__dirname, { recursive: true })
  .filter((filePath) => filePath.endsWith('Api.js'))
  .map(readSource)
  .join('\n');

test('every endpoint has a type', () => {
  const untypedEndpoints = apiSource.matchAll(/(?<!\*\/)\n +(\w+): build\./g);

  expect([...untypedEndpoints].map(([, name]) => name)).toEqual([]);
});

test('every schema that an endpoint names is in the OpenAPI file', () => {
  const generatedTypes = readSource('apiTypes.d.ts');
  const schemaNames = [...apiSource.matchAll(/Schemas\['(\w+)'\]/g)].map(([, name]) => name);

  expect(schemaNames.filter((name) => !generatedTypes.includes(` ${name}: `))).toEqual([]);
});
