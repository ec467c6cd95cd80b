import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { errorCodes, type FastifyContextConfig, type FastifyRequest } from 'fastify';
import type { Api } from './api';
import { checkJsonShape } from './jsonShape';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** How many values, at any depth, the route's JSON body may hold. */
    maxJsonValues?: number;
  }
}

export const DEFAULT_BODY_BYTES = 64 * 2 ** 10;

export const jsonValueLimit = ({ maxJsonValues = 20_000 }: FastifyContextConfig) => maxJsonValues;

/** The body of a file upload, not yet read. */
export function uploadOf({ body }: FastifyRequest): Readable {
  if (body instanceof Readable) return body;
  throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE();
}

export function parseBodies(api: Api) {
  const parseJson = promisify(api.getDefaultJsonParser('error', 'error'));
  api.removeAllContentTypeParsers();

  api.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (request: FastifyRequest, json: string) => {
      checkJsonShape(json, jsonValueLimit(request.routeOptions.config));
      return json ? parseJson(request, json) : undefined;
    },
  );

  // Clients label files, and even empty bodies, in many ways. A JSON route's schema refuses these.
  api.addContentTypeParser('*', async (request: FastifyRequest, stream: IncomingMessage) => {
    if (Number(request.headers['content-length']) > request.routeOptions.bodyLimit) {
      throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    }
    return stream;
  });
}
