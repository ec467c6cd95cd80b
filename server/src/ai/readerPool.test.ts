import { HOUR } from '../durations';
import { aiRequests, SCRIPTED_WORKER, statusOf } from '../testing/aiRequests';
import { newInstall, succeed } from '../testing/client';
import { eventually } from '../testing/eventually';
import { atOnce, serverPerTest, tally } from '../testing/serverPerTest';
import { TASKS_PER_WORKER } from './readerPool';

const TODAY = '2027-03-17';
const start = serverPerTest({ aiWorker: SCRIPTED_WORKER, now: () => Date.parse(TODAY) });

async function setUp(options?: Parameters<typeof start>[0]) {
  const server = await start(options);
  const install = await newInstall(server);
  const order = (what: string) => install.post('/v1/ai/voice', aiRequests(TODAY).voice(what));
  return {
    server,
    install,
    order,
    workerPid: async () => Number((await succeed(order('read'))).note.replace('worker ', '')),
    countReaches: (used: number) =>
      eventually(async () => expect((await statusOf(install, TODAY)).usage.used).toBe(used)),
  };
}

const hasEnded = (pid: number) => eventually(() => expect(() => process.kill(pid, 0)).toThrow());

test('one worker serves call after call, and ends with the server', async () => {
  const { server, order, workerPid } = await setUp();
  const pid = await workerPid();
  expect((await order('refuse')).body).toEqual({
    code: 'unreadable',
    message: 'Nothing was heard.',
  });
  expect(await workerPid()).toBe(pid);
  await server.restart();
  await hasEnded(pid);
});

test.each(['crash', 'throw'])('a worker told to %s fails that call and no other', async (what) => {
  const { order, countReaches } = await setUp();
  const replies = await Promise.all(['read', what, 'read', 'read'].map(order));
  expect(replies.map(({ status }) => status)).toEqual([200, 503, 200, 200]);
  await countReaches(3);
});

test('a worker that dies while idle is replaced unnoticed', async () => {
  const { workerPid } = await setUp();
  const pid = await workerPid();
  process.kill(pid, 'SIGKILL');
  await hasEnded(pid);
  expect(await workerPid()).not.toBe(pid);
});

test('a worker that hangs is stopped at the time limit', async () => {
  const { order } = await setUp({ aiWorker: { ...SCRIPTED_WORKER, timeLimitMs: 1500 } });
  expect((await order('hang')).body.code).toBe('unavailable');
  await eventually(() => succeed(order('read')));
});

test('a full pool says "busy" without waiting, and that costs nothing', async () => {
  const { order, workerPid, countReaches } = await setUp();
  const pid = await workerPid();
  process.kill(pid, 'SIGSTOP');
  const waiting = atOnce(TASKS_PER_WORKER, () => order('read'));
  await countReaches(1 + TASKS_PER_WORKER);

  expect(tally(await atOnce(5, () => order('read')))).toEqual({ busy: 5 });
  process.kill(pid, 'SIGCONT');
  expect(tally(await waiting)).toEqual({ 200: TASKS_PER_WORKER });
  await countReaches(1 + TASKS_PER_WORKER);
});

test('a call that the user cancels costs nothing', async () => {
  const { server, install, workerPid, countReaches } = await setUp();
  const pid = await workerPid();
  process.kill(pid, 'SIGSTOP');
  const cancel = new AbortController();
  const call = fetch(`${server.url}/v1/ai/voice`, {
    method: 'POST',
    headers: { authorization: `Bearer ${install.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(aiRequests(TODAY).voice('read')),
    signal: cancel.signal,
  });
  await countReaches(2);
  cancel.abort();
  await expect(call).rejects.toThrow();
  await countReaches(2);

  process.kill(pid, 'SIGCONT');
  await countReaches(1);
});

test('an action that never finishes, as when the server is killed, stops counting', async () => {
  let now = Date.parse(TODAY);
  const { order, workerPid, countReaches } = await setUp({ now: () => now });
  const pid = await workerPid();
  process.kill(pid, 'SIGSTOP');
  const stuck = order('read');
  await countReaches(2);
  now += HOUR;
  await countReaches(1);
  process.kill(pid, 'SIGKILL');
  await stuck;
});
