import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {GUESTS_TOO, PUBLIC} from './authentication.js';

const BEARER = {bearer: []};
const SECURITY = {[PUBLIC.access]: [], [GUESTS_TOO.access]: [{}, BEARER]};

const RESPONSES = {
  200: {description: 'Done'},
  '4xx': {
    description: 'Refused',
    type: 'object',
    required: ['code', 'message'],
    properties: {
      code: {type: 'string'},
      message: {type: 'string'},
      field: {type: 'string'},
    },
  },
};

function transform(document) {
  const {schema, url} = jsonSchemaTransform(document);
  const {access = 'signedIn'} = document.route.config ?? {};
  return {
    url,
    schema: {
      ...schema,
      response: RESPONSES,
      security: SECURITY[access] ?? [BEARER],
      'x-access': access,
    },
  };
}

/** Describes every route that is added after it. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Fragrance shop', version: '1.0.0'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform,
  });
  app.get(
    '/openapi.json',
    {config: PUBLIC, schema: {summary: 'This description'}},
    () => app.swagger(),
  );
}
