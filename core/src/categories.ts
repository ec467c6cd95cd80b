import type { EntryType } from './records';

/** Each type has one. It cannot be renamed or removed, so every entry has somewhere to go. */
export const OTHER = 'Other';

export const BUILT_IN_CATEGORIES = {
  income: ['Sales', 'Services', 'Tips', OTHER],
  expense: [
    'Stock',
    'Supplies',
    'Wages',
    'Rent',
    'Utilities',
    'Office',
    'Insurance',
    'Repairs',
    'Equipment',
    'Transport',
    'Marketing',
    'Bank fees',
    'Professional fees',
    'Tax and licences',
    'Refunds',
    OTHER,
  ],
} as const satisfies Record<EntryType, readonly string[]>;

export type BuiltInName = (typeof BUILT_IN_CATEGORIES)[EntryType][number];

export const STARTER_CATEGORIES = (['income', 'expense'] as const).flatMap((type) =>
  BUILT_IN_CATEGORIES[type].map((name) => ({ type, name, builtInName: name })),
);
