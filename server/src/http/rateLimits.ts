import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import { MINUTE } from '../durations';
import type { Api } from './api';
import { tooManyTries } from './attempts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Calls to this route that one address may make in a minute, on each instance. */
    perMinute?: number;
  }
}

const REMEMBERED_COUNTS = 50_000;

export const callsPerMinute = ({ perMinute = 600 }: FastifyContextConfig) => perMinute;

/** An IPv6 caller owns a whole /64, which therefore counts as one address. */
export const addressOf = (request: FastifyRequest) => normalizeIP(request.ip);

export async function limitRates(api: Api, factor: number) {
  await api.register(rateLimit, {
    timeWindow: MINUTE,
    cache: REMEMBERED_COUNTS,
    max: (request) => callsPerMinute(request.routeOptions.config) * factor,
    keyGenerator: (request) =>
      `${addressOf(request)} ${request.method} ${request.routeOptions.url}`,
    errorResponseBuilder: (_request, { ttl }) => tooManyTries(ttl),
  });
}
