import { phone } from '../testing/phone';
import { shareText } from './shareText';

test('text goes to the share sheet, and dismissing that is no failure', async () => {
  phone.shareSucceeds = false;
  await shareText('Join with ABC234');
  expect(phone.shared).toEqual([{ message: 'Join with ABC234' }]);
});
