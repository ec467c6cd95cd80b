import { LIVE } from '@tillnote/core/wire/sync';
import type { Remote } from '../sharing/sharingApi';

/** As much of a WebSocket as is needed, so that Node can supply its own. */
export type SocketClass = new (url: string) => {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
};

/** A mobile connection can die without a word, so a line that misses two beats counts as dead. */
const SILENCE_MS = 2.5 * LIVE.beatMs;

/** Hears of a ledger's changes until the line drops or `signal` ends it. */
export function followChanges(
  Socket: SocketClass,
  { api, token, remoteId }: Remote,
  signal: AbortSignal,
  onChange: () => void,
): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const socket = new Socket(`${api.baseUrl.replace(/^http/, 'ws')}/v1/live`);
    let silence = setTimeout(hangUp, SILENCE_MS);
    let isUp = true;

    function hangUp() {
      if (!isUp) return;
      isUp = false;
      clearTimeout(silence);
      signal.removeEventListener('abort', hangUp);
      socket.close();
      resolve();
    }

    signal.addEventListener('abort', hangUp);
    socket.addEventListener('close', hangUp);
    socket.addEventListener('error', hangUp);
    // In the first message, because an address ends up in logs and a browser sets no header here.
    socket.addEventListener('open', () => isUp && socket.send(JSON.stringify({ token, remoteId })));
    socket.addEventListener('message', ({ data }) => {
      if (!isUp) return;
      clearTimeout(silence);
      silence = setTimeout(hangUp, SILENCE_MS);
      if (data === LIVE.changed) onChange();
    });
  });
}
