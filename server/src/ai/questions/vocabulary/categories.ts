import type { BuiltInName } from '@tillnote/core/categories';

/** Other ways to name the whole of a built-in category. */
export const SYNONYMS: Partial<Record<BuiltInName, string>> = {
  Sales: 'sell, sold, am i selling, are we selling, product sales, merchandise sold',
  Tips: `staff tips, customer tips, customers tip, people tip, tips from customers, gratuity, tipped,
    tip jar`,
  Stock: 'inventory, stock purchases, stock orders, stocking, stocking up, stock up',
  Wages: `staff, staffing, staff wages, staff salary, staff pay, employee, employee wages, labour,
    labor, team, workers, salary, payroll, the girls, my girls, the lads, the boys, my boys,
    the guys, my guys, crew, my people, personnel, paycheck, pay packet`,
  Rent: 'rental, renting',
  Insurance: 'premiums, insurance cover, insurance policy, insuring',
  Office: 'office supplies',
  Transport: 'transportation, travel, travelling, travel costs',
  Marketing: 'advertising',
  'Bank fees': `bank charge, bank charged, bank, banking, banking fee, bank take, fees,
    the bank took`,
  'Professional fees': 'professional services, fees',
  'Tax and licences': 'tax and licenses',
  Refunds: 'refunded, customer refunds, refund customers, refund to customers',
  Other: 'miscellaneous, misc, sundries, uncategorised, uncategorized',
};

/** Beside the shared vocabulary's names: what makes up much of a category, if not all of it. */
export const LARGE_PARTS: Partial<Record<BuiltInName, string>> = {
  Stock: `merchandise, cost of merchandise sold, cogs, food costs, suppliers, restocking, wholesaler,
    cash and carry`,
  Rent: 'premises',
  Supplies: 'cleaning supplies',
  Utilities: 'lighting, lights',
  Transport: 'getting around, delivery, van, vehicle',
  Repairs: `fixing things, equipment repairs, upkeep, fixing, fixing stuff, fixes, mending`,
  'Professional fees': 'accountant fees, accountancy fees, accounting fees, legal fees',
  'Tax and licences': 'tax, taxman',
};

/** Bills, where "the electric" is how people say Utilities. Milk, though, is no name for Stock. */
export const NAMED_BY_THEIR_THINGS: BuiltInName[] = [
  'Rent',
  'Utilities',
  'Transport',
  'Marketing',
  'Professional fees',
];
