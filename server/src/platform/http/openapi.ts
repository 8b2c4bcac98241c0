import type { Endpoint } from '@branchline/domain/core/endpoint';
import { convertSchema } from '@sodaru/yup-to-json-schema';

const ERROR_SCHEMA = {
  type: 'object',
  required: ['code', 'message'],
  properties: { code: { type: 'string' }, message: { type: 'string' }, fields: { type: 'object' } },
};

function parametersOf({ path, query }: Endpoint): object[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', format: name === 'date' ? 'date' : 'uuid' },
  }));
  const { properties = {}, required = [] } = query ? convertSchema(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...inPath, ...inQuery];
}

function operationOf(endpoint: Endpoint): object {
  const { summary, allow, body, consumes } = endpoint;
  const content = consumes ? { [consumes]: {} } : body && { 'application/json': { schema: convertSchema(body) } };
  return {
    summary,
    description: typeof allow === 'string' ? undefined : `Roles: ${allow.join(', ')}`,
    security: allow === 'anyone' ? [] : [{ bearer: [] }],
    parameters: parametersOf(endpoint),
    requestBody: content && { content },
    responses: {
      '2XX': { description: 'Done' },
      default: { description: 'Refused', content: { 'application/json': { schema: ERROR_SCHEMA } } },
    },
  };
}

/** The OpenAPI document, made from the schemas that validate requests. */
export function describeApi(endpoints: Endpoint[], version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] = operationOf(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Branchline', version },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
