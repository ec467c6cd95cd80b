import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../backend/client';
import { aiConsent } from '../../services/ai/aiAction';
import { openShop } from '../../storage/testing/shop';
import { phone } from '../../testing/phone';
import { renderOnPhone } from '../../testing/renderOnPhone';
import { AskScreen } from './AskScreen';

beforeEach(() => void (phone.isOnline = false));

test('on a phone, a question that fails stays on screen to be tried again', async () => {
  const call = () => Promise.reject(new ApiError('offline', 'Needs internet.'));
  const shop = await openShop({ api: { call } });
  await shop.add();
  await shop.write((tx) => aiConsent.write(tx, true));
  await renderOnPhone({ Ask: AskScreen }, { shop });
  await screen.findByText('Try asking');
  fireEvent.changeText(screen.getByLabelText('Question'), 'rent last year');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(await screen.findByText('Try again')).toBeTruthy();
  expect(screen.getByText('rent last year')).toBeTruthy();
});
