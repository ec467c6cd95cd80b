import { phone } from '../testing/phone';
import { deviceSecrets } from './secrets';

test('a token can be read while the screen is locked, until it is removed', async () => {
  await deviceSecrets.set('accountToken', 'secret');
  phone.isScreenLocked = true;
  expect(await deviceSecrets.get('accountToken')).toBe('secret');

  await deviceSecrets.remove('accountToken');
  expect(await deviceSecrets.get('accountToken')).toBeNull();
});
