import { matchingCurrencies } from './currency.view';

test.each([
  ['eu', 'EUR'],
  ['euro', 'EUR'],
  ['usd', 'USD'],
  ['japan', 'JPY'],
  ['', 'GBP'],
])('in a ledger of pounds, a search for "%s" puts %s first', (query, code) => {
  expect(matchingCurrencies(query, 'GBP')[0]?.code).toBe(code);
});
