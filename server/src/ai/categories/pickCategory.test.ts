import { STARTER_CATEGORIES } from '@tillnote/core/categories';
import { pickCategory } from './pickCategory';

const expenseOf = (text: string, categories = STARTER_CATEGORIES) =>
  pickCategory(text, 'expense', categories);

test.each([
  ['oat milk', 'Stock'],
  ['Tomatoes & BERRIES', 'Stock'],
  ['cake boxes', 'Supplies'],
  ['boxes of apples', 'Stock'],
  ['coffee machine', 'Equipment'],
  ['coffee machine repair', 'Repairs'],
  ['card machine fees', 'Bank fees'],
  ['van insurance', 'Insurance'],
  ['travel insurance', 'Insurance'],
  ['software licence', 'Office'],
  ['flour\neggs\nbin bags', 'Stock'],
])('%j is filed under %s', (text, name) => {
  expect(expenseOf(text)).toEqual({ name, sure: true });
});

test('what nothing is known about goes to Other, with a doubt', () => {
  expect(expenseOf('a constructor')).toEqual({ name: 'Other', sure: false });
});

test("a ledger's own category is found by its name, ahead of the built-in ones", () => {
  const categories = [
    ...STARTER_CATEGORIES,
    { name: 'Café cups', type: 'expense', builtInName: null },
  ];
  expect(expenseOf('one cafe cup', categories).name).toBe('Café cups');
  expect(pickCategory('cafe cups', 'income', categories).name).toBe('Other');
});

test('a renamed category keeps its vocabulary and answers to its new name', () => {
  const categories = STARTER_CATEGORIES.map((each) =>
    each.name === 'Stock' ? { ...each, name: 'Larder' } : each,
  );
  expect(expenseOf('flour', categories).name).toBe('Larder');
  expect(expenseOf('for the larder', categories).name).toBe('Larder');
});

test('a category that the ledger has removed is never picked', () => {
  const categories = STARTER_CATEGORIES.filter(({ name }) => name !== 'Rent');
  expect(expenseOf('rent', categories).name).toBe('Other');
});
