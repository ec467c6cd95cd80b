export const draftOf = (fields = {}) => ({
  type: 'expense',
  amountMinor: 1200,
  category: 'Stock',
  date: '2026-05-21',
  note: '',
  paymentMethod: null,
  unsure: [],
  amountChoices: [],
  dateChoices: [],
  foreignCurrency: null,
  ...fields,
});
