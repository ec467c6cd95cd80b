import { screen } from '@testing-library/react-native';
import { openShop } from '../../storage/testing/shop';
import { phone } from '../../testing/phone';
import { renderOnPhone } from '../../testing/renderOnPhone';
import { ReportsScreen } from './ReportsScreen';

beforeEach(() => void (phone.isOnline = false));

test('a phone opens Reports on the week asked for, with all three decimals of a dinar', async () => {
  const shop = await openShop({ homeCurrency: 'KWD' });
  await shop.add({ date: '2026-03-02', amountMinor: 1005, category: 'Stock' });
  await shop.add({ date: '2026-03-08', amountMinor: 250, category: 'Stock' });
  await renderOnPhone({ Reports: ReportsScreen }, { shop, params: { weekStart: '2026-03-02' } });

  expect(await screen.findByLabelText(/^Pie chart.*Stock: KWD\s1\.255, 100%/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Bar chart.*expense KWD\s1\.005/)).toBeOnTheScreen();
});
