import { readFileSync } from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

const OPENAPI_PATH = path.join(__dirname, '../../server/openapi.yaml');

// Ajv reads OpenAPI 3.0's `nullable` only beside `type`, not beside `allOf` or `oneOf`.
function convertNullable(_key, value) {
  if (!value?.nullable || value.type) {
    return value;
  }
  const { nullable, ...schema } = value;
  return { anyOf: [schema, { type: 'null' }] };
}

const document = parse(readFileSync(OPENAPI_PATH, 'utf8'), convertNullable);
const ajv = addFormats(new Ajv({ strict: false, allErrors: true, formats: { decimal: true } }));
ajv.addSchema({ components: document.components }, 'openapi');

const countParameters = (template) => template.split('{').length;

// A literal segment takes precedence over a parameter: /passes/merge over /passes/{pass_id}.
const pathTemplates = Object.keys(document.paths).sort(
  (first, second) => countParameters(first) - countParameters(second),
);

function findOperation({ method, path: requestPath }) {
  return pathTemplates
    .filter((template) => new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(requestPath))
    .map((template) => document.paths[template][method.toLowerCase()])
    .find(Boolean);
}

function compileSchema(schema) {
  return schema.$ref
    ? ajv.getSchema(`openapi${schema.$ref}`)
    : ajv.compile({ ...schema, components: document.components });
}

/** Describes how `response` departs from server/openapi.yaml, or returns null if it conforms. */
export async function findSchemaViolation(request, response) {
  const responses = findOperation(request)?.responses;
  const expectedResponse = responses?.[response.status] ?? (!response.ok && responses?.default);
  if (!expectedResponse) {
    return `openapi.yaml has no such route with status ${response.status}`;
  }
  const schema = expectedResponse.content?.['application/json']?.schema;
  // An error that is not JSON stands for a proxy's page, which the schema does not describe.
  const isProxyError = !response.ok && !response.headers.get('Content-Type')?.includes('json');
  if (!schema || isProxyError) {
    return null;
  }
  const validate = compileSchema(schema);
  return validate(await response.json()) ? null : ajv.errorsText(validate.errors);
}
