import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { anHourLong, spoken } from '../../../../scripts/release/testing/files';
import { statusOf } from '../../testing/aiRequests';
import { type Client, newInstall, succeed } from '../../testing/client';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { contextIn } from '../sentences/testing/context';

// It is the evening of 30 September in Los Angeles, and already October on the server.
const NOW = Date.parse('2026-10-01T03:00:00Z');
const CONTEXT = { ...contextIn('USD', 'en-US'), today: '2026-09-30' };
const WAV_HEADER_SIZE = 44;

let server: TestServer;
let client: Client;
beforeAll(async () => {
  server = await startTestServer({ now: () => NOW });
});
beforeEach(async () => {
  client = await newInstall(server);
});
afterAll(() => server.close());

const clipOf = (sentence: string) => spoken(sentence, server.dataDir);
/** "Sold a scarf for eighteen dollars", in flite's voice, as a phone and Chromium record it. */
const recorded = (extension: string) => readFileSync(join(__dirname, `testing/scarf.${extension}`));
const send = (audio: Buffer) =>
  client.post('/v1/ai/voice', { ...CONTEXT, audio: audio.toString('base64') });
const say = (sentence: string) => succeed(send(clipOf(sentence)));

test.each([
  ['paid five hundred for rent', { type: 'expense', amount: '500.00', category: 'Rent' }],
  ['sold two cakes for twelve fifty', { type: 'income', amount: '12.50', category: 'Sales' }],
  ['bought napkins', { type: 'expense', amount: null, category: 'Supplies', note: 'Napkins' }],
  ['sold tea 3', { type: 'income', amount: '3.00' }],
  ['sold cake 5', { type: 'income', amount: '5.00' }],
  ['bought milk 6 yesterday', { amount: '6.00', date: '2026-09-29' }],
  ['bought milk 60 yesterday', { amount: '60.00', date: '2026-09-29' }],
  ['paid nineteen dollars and fifteen cents', { drafts: [{ amountMinor: 1915 }] }],
  ['paid eight dollars twenty nine', { drafts: [{ amountMinor: 829 }] }],
  ['paid one cent', { drafts: [{ amountMinor: 1 }] }],
])('saying "%s" gives %j', async (sentence, reply) => {
  expect(await say(sentence)).toMatchObject(reply);
});

test('two entries in one breath give two drafts for one AI action', async () => {
  expect(await say('took two hundred and forty and paid thirty for the pitch')).toMatchObject({
    amount: '240.00',
    drafts: [
      { type: 'income', amountMinor: 24000 },
      { type: 'expense', amountMinor: 3000 },
    ],
    usage: { used: 1 },
  });
});

test('a long pause loses nothing that was said after it', async () => {
  const [first, second] = ['sold a cake for twenty dollars', 'paid six dollars for parking'].map(
    clipOf,
  );
  const joined = Buffer.concat([first, Buffer.alloc(200_000), second.subarray(WAV_HEADER_SIZE)]);
  joined.writeUInt32LE(joined.length - WAV_HEADER_SIZE, WAV_HEADER_SIZE - 4);
  expect((await send(joined)).body.drafts).toMatchObject([
    { amountMinor: 2000 },
    { amountMinor: 600 },
  ]);
});

test.each(['m4a', 'webm'])('a recording in %s is understood', async (extension) => {
  expect((await send(recorded(extension))).body).toMatchObject({
    amount: '18.00',
    transcript: expect.stringMatching(/eighteen dollars/i),
  });
});

test.each([
  ['an empty file', () => Buffer.alloc(0), 'Nothing was recorded'],
  ['a file that is not sound', () => Buffer.from('dear diary'), 'could not be played'],
  [
    'a playlist',
    () => Buffer.from('ffconcat version 1.0\nfile recording\n'),
    'could not be played',
  ],
  ['half an m4a', () => recorded('m4a').subarray(0, 6000), 'cut off'],
  ['half a WebM', () => recorded('webm').subarray(0, 4000), 'cut off'],
  ['an hour of speech', () => anHourLong(clipOf('sold tea')), 'too long'],
  ['silence', () => clipOf('sold tea').fill(0, WAV_HEADER_SIZE), 'No speech'],
])('%s gets a plain message and costs no AI action', async (_, audio, message) => {
  expect((await send(audio())).body).toEqual({
    code: 'unreadable',
    message: expect.stringContaining(message),
  });
  expect((await statusOf(client, CONTEXT.today)).usage.used).toBe(0);
});
