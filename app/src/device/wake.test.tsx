import { moveApp, reportNetwork } from '../testing/phone';
import { onWake } from './wake';

test.each([
  [['WIFI', 'WIFI', 'WIFI'], 1],
  [['WIFI', 'NONE', 'WIFI'], 2],
  [['WIFI', 'CELLULAR'], 2],
  [['NONE'], 0],
])('network reports of %j wake the app %i times', async (reports, count) => {
  const listener = jest.fn();
  onWake(listener);
  for (const type of reports) await reportNetwork(type);
  expect(listener).toHaveBeenCalledTimes(count);
});

test('a return to the front wakes the app, for as long as it listens', async () => {
  const listener = jest.fn();
  const stop = onWake(listener);
  await moveApp('background');
  await moveApp('active');
  stop();
  await moveApp('active');
  expect(listener).toHaveBeenCalledTimes(1);
});
