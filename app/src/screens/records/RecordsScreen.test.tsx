import { act, screen, waitFor } from '@testing-library/react-native';
import { ledgers } from '../../storage/schema';
import { openShop } from '../../storage/testing/shop';
import { renderOnPhone } from '../../testing/renderOnPhone';
import { CloseDayScreen } from '../closeDay/CloseDayScreen';
import { RecordsScreen } from './RecordsScreen';

test.each([
  ['All records', RecordsScreen],
  ['Close the day', CloseDayScreen],
])('every total leaves %s when the member becomes Entry only', async (_, Screen) => {
  const shop = await openShop();
  await shop.add({ type: 'income', amountMinor: 1000, paymentMethod: 'cash' });
  await shop.add({ type: 'income', amountMinor: 250, paymentMethod: 'cash' });
  await renderOnPhone({ Screen }, { shop });
  await screen.findAllByText(/12\.50/);

  await act(() => shop.write((tx) => tx.update(ledgers).set({ role: 'entry_only' })));
  await waitFor(() => expect(screen.queryAllByText(/12\.50/).length).toBe(0));
});
