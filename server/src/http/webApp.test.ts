import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { clientFor } from '../testing/client';
import { serverPerTest } from '../testing/serverPerTest';

const SCRIPT = `index-${'0f'.repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), '.tillnote-web-'));
const start = serverPerTest({ webDir });

beforeAll(() => {
  for (const name of ['index.html', 'sw.js', SCRIPT]) {
    writeFileSync(join(webDir, name), name);
    writeFileSync(join(webDir, `${name}.br`), brotliCompressSync(name));
  }
});
afterAll(() => rmSync(webDir, { recursive: true }));

test.each([
  ['/', 'no-cache', 'index.html'],
  ['/sw.js', 'no-cache', 'sw.js'],
  [`/${SCRIPT}`, 'max-age=31536000, immutable', SCRIPT],
])('%s is sent compressed, with %s', async (path, lifetime, content) => {
  const client = clientFor(await start());
  const { headers, bytes } = await client.call('GET', path, undefined, { 'accept-encoding': 'br' });
  expect(headers.get('content-encoding')).toBe('br');
  expect(headers.get('cache-control')).toBe(lifetime);
  expect(String(bytes)).toBe(content);
});

test("the page may reach no host but its own, and isn't forced to HTTPS on loopback", async () => {
  const { headers, status } = await clientFor(await start()).get('/');
  const policy = headers.get('content-security-policy');
  expect(status).toBe(200);
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/https?:|\*|upgrade-insecure-requests|'unsafe-eval'/);
});

test('a missing file is an error, never the page in its place', async () => {
  expect((await clientFor(await start()).get('/v1/gone.js')).body.code).toBe('not_found');
});
