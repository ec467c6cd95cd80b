import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorReplySchema } from '@tillnote/core/wire/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';
import { DEFAULT_BODY_BYTES, jsonValueLimit } from './bodies';
import { callsPerMinute } from './rateLimits';

/** Adds what each route's options say about callers and limits to what its schemas say. */
const describeRoute: SwaggerTransform = (input) => {
  const { config = {}, bodyLimit = DEFAULT_BODY_BYTES } = input.route;
  const { callers = 'anyone' } = config;
  const schema = {
    ...input.schema,
    // The WebSocket plugin hides its routes.
    hide: input.schema?.hide && !input.route.websocket,
    response: { ...(input.schema?.response ?? {}), default: errorReplySchema },
    security: callers === 'anyone' ? [] : [{ token: [] }],
    'x-callers': callers,
    'x-max-body-bytes': bodyLimit,
    'x-max-json-values': jsonValueLimit(config),
    'x-calls-per-minute': callsPerMinute(config),
  };
  return jsonSchemaTransform({ ...input, schema });
};

export async function publishOpenApi(api: Api) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tillnote API', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
