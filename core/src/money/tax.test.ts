import { defaultTax, includedTax } from './tax';

test.each([
  [1200, 20_000, 200],
  [1000, 20_000, 167],
  [3, 20_000, 1],
  [10_888, 8_875, 888],
  [999_999_999, 100_000, 500_000_000],
  [500, 0, 0],
])('%d at a rate of %d includes %d of tax', (amountMinor, rate, tax) => {
  expect(includedTax(amountMinor, rate)).toBe(tax);
});

test("a category's rate counts only while the ledger has one", () => {
  expect(defaultTax(1050, { taxRate: null }, { taxRate: 5000 })).toBeNull();
  expect(defaultTax(1050, { taxRate: 20_000 }, { taxRate: 5000 })).toBe(50);
  expect(defaultTax(1200, { taxRate: 20_000 }, { taxRate: null })).toBe(200);
});
