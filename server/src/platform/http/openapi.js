import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
} from '@asteasolutions/zod-to-openapi';
import { id } from '@curbloop/domain/schemas/fields';
import { z } from 'zod';

import { isIdParameter } from './input.js';

const PARAMETER = /:(\w+)/g;

const refusal = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

const json = (schema) => ({ content: { 'application/json': { schema } } });

function describeParams({ path, params }) {
  const names = [...path.matchAll(PARAMETER)].map(([, name]) => name);
  const shapeOf = (name) =>
    params?.shape[name] ?? (isIdParameter(name) ? id : z.string());

  return z.object(
    Object.fromEntries(names.map((name) => [name, shapeOf(name)])),
  );
}

function describeBody({ body, upload }) {
  if (!upload) return body && json(body);

  const file = z.string().meta({ format: 'binary' });
  const schema = z.object({ ...body?.shape, file });

  return { content: { 'multipart/form-data': { schema } } };
}

/** The OpenAPI document, from the routes' own declarations. */
export function describeApi(routes) {
  const registry = new OpenAPIRegistry();

  registry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });

  for (const route of routes) {
    registry.registerPath({
      method: route.method.toLowerCase(),
      path: route.path.replace(PARAMETER, '{$1}'),
      tags: [route.module],
      summary: route.summary,
      description: `Roles: ${route.roles.join(', ')}`,
      security: route.isPublic ? [] : [{ bearer: [] }],
      request: {
        params: describeParams(route),
        query: route.query,
        body: describeBody(route),
      },
      responses: {
        [route.status]: { description: 'Done' },
        '4XX': { description: 'Refused', ...json(refusal) },
      },
    });
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Curbloop', version: '1.0.0' },
  });
}
