import { Refusal } from '@tillnote/core/refusal';

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/;

/** A release speaks only HTTPS, loopback aside, and does not start without a server's address. */
export function checkedApiUrl(url: string | null | undefined, isRelease: boolean): string {
  if (!url) throw new Refusal('This build has no server address: set EXPO_PUBLIC_API_URL.');
  if (isRelease && !url.startsWith('https://') && !LOOPBACK.test(url)) {
    throw new Refusal(`Tillnote needs an https:// address, and this one is ${url}.`);
  }
  return url.replace(/\/$/, '');
}
