import type { FastifyError, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';
import type { Api } from './api';

export interface LogStream {
  write(line: string): void;
}

/** An error's message can quote a row or an address, so only its kind and origin are logged. */
function withoutData({ name, code, stack = '', message }: FastifyError) {
  const frames = stack.replace(message, '').match(/^ {4}at .*$/gm) ?? [];
  return { type: name, message: code ?? '', stack: frames.join('\n') };
}

export const loggerOptions = (
  { logLevel }: Settings,
  stream: LogStream = process.stdout,
): FastifyServerOptions['logger'] => ({
  level: logLevel,
  stream,
  serializers: { err: withoutData },
});

/** The route's pattern stands in for the URL, which holds ids. */
export function logRequests(api: Api) {
  api.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.debug({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) });
  });
}
