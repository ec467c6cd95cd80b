import { randomUUID } from 'node:crypto';
import type { MailCatcher } from '../../../dev/mailCatcher';

export type Client = ReturnType<typeof clientFor>;
export type Owner = Awaited<ReturnType<typeof signIn>>;

interface Reachable {
  url: string;
  mail: Pick<MailCatcher, 'codeFor'>;
}

/** Plain HTTP calls with one token. Bytes are sent as a file and anything else as JSON. */
export function clientFor({ url }: { url: string }, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers = {}) {
    const isFile = ArrayBuffer.isView(body);
    const type = isFile ? 'application/octet-stream' : 'application/json';
    const response = await fetch(url + path, {
      method,
      body: isFile ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': type }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const { status } = response;
    return {
      status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(`${bytes}`) : null,
    };
  }
  return {
    token: token ?? '',
    call,
    get: (path: string) => call('GET', path),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    patch: (path: string, body?: unknown) => call('PATCH', path, body),
    delete: (path: string) => call('DELETE', path),
  };
}

/** The body of a call that has to succeed. */
export async function succeed(pending: ReturnType<Client['call']>) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function newInstall(server: { url: string }): Promise<Client> {
  const { token } = await succeed(clientFor(server).post('/v1/installs'));
  return clientFor(server, token);
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** Signs in as a person does, with the code from a mail that went over SMTP. */
export async function signIn(server: Reachable, email = newEmail(), from = clientFor(server)) {
  await succeed(from.post('/v1/sign-in/code', { email }));
  const code = server.mail.codeFor(email);
  const { token, uid } = await succeed(from.post('/v1/sign-in', { email, code }));
  return { ...clientFor(server, token), uid: String(uid), email };
}

export const setPlan = (client: Client, plan: 'pro' | 'expired' | 'free') =>
  succeed(client.post('/v1/purchases', { proof: JSON.stringify({ plan }) }));

export async function proOwner(server: Reachable): Promise<Owner> {
  const owner = await signIn(server);
  await setPlan(owner, 'pro');
  return owner;
}
