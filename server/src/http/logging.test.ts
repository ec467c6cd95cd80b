import { sql } from 'kysely';
import type { Job } from '../jobs';
import { edited, entry, openSharedShop } from '../sharing/testing/shop';
import { aiRequests, SCRIPTED_WORKER } from '../testing/aiRequests';
import { databaseText } from '../testing/databaseText';
import { serverPerTest } from '../testing/serverPerTest';
import { ENGINES } from '../testing/testServer';

const NOTE = 'Wedding cake for Okafor';
const QUESTION = 'What was my income last week?';

const faultThatQuotesANote: Job = (api, { db }) => {
  api.get('/fault', () => sql`select ${sql.ref(NOTE)}`.execute(db));
};

const start = serverPerTest({
  aiWorker: SCRIPTED_WORKER,
  extraJobs: [faultThatQuotesANote],
  env: { LOG_LEVEL: 'debug' },
});

test.each(ENGINES)(
  'the fullest logs on %s hold no secret and nothing of the books',
  async (engine) => {
    const server = await start({ engine });
    const shop = await openSharedShop(server);
    const { owner } = shop;
    const staff = await shop.join('full', 'Priyanka');
    await shop.push(staff, [edited(entry({ note: NOTE, amountMinor: 76_543_210 }))]);
    await shop.pull(owner);
    await owner.post('/v1/ai/ask', aiRequests().ask(QUESTION));
    await owner.post('/v1/ai/voice', aiRequests().voice('throw'));
    await owner.post('/v1/ledgers', { settings: NOTE });
    await owner.get(`/v1/nothing?token=${owner.token}`);
    expect((await owner.get('/fault')).body).toEqual({
      code: 'internal',
      message: 'Something went wrong on the server.',
    });
    await server.mail.close();
    await owner.post('/v1/sign-in/code', { email: owner.email });

    const logs = server.logs.join('').replace(/"(time|pid)":\d+/g, '');
    expect(logs).toContain('/v1/ledgers/:ledgerId/changes');
    expect(logs.match(/"stack"/g)).toHaveLength(3);
    const secrets = [
      owner.token,
      staff.token,
      owner.email,
      server.mail.codeFor(owner.email),
      await shop.code(),
    ];
    const books = [
      NOTE,
      QUESTION,
      '76543210',
      'Priyanka',
      shop.settings.name,
      shop.remoteId,
      'what was said',
    ];
    expect([...secrets, ...books].filter((text) => logs.includes(text))).toEqual([]);
  },
);

test('the server keeps nothing of a question or a summary but the count', async () => {
  const server = await start();
  const { owner } = await openSharedShop(server);
  const answer = await owner.post('/v1/ai/ask', aiRequests().ask(QUESTION));
  await owner.post('/v1/ai/summary', aiRequests().summary());
  const stored = await databaseText(server.services.db);
  expect(stored).not.toContain(QUESTION);
  expect(stored).not.toMatch(new RegExp(`\\b${answer.body.figures[0].amountMinor}\\b`));
});
