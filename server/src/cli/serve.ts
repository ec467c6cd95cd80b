import { SECOND } from '../durations';
import type { Settings } from '../settings';
import { startServer, type ServerParts } from '../startServer';

const GRACE_MS = 10 * SECOND;

/** Tells the operator what went wrong, without a stack trace. */
export async function runCommand(command: () => Promise<unknown>) {
  await command().catch(({ message, code }: NodeJS.ErrnoException) => {
    console.error(
      code === 'EADDRINUSE' ? `${message}. Choose another with PORT.` : message || code,
    );
    process.exit(1);
  });
}

/** Serves until told to stop, then lets the calls under way finish. */
export async function serve(settings: Settings, parts: ServerParts) {
  const server = await startServer(settings, parts);
  console.log(`Tillnote is ready at ${server.url}`);
  await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  setTimeout(() => process.exit(1), GRACE_MS);
  await server.close();
  process.exit(0);
}
