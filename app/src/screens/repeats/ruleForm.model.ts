import type { Day } from '@tillnote/core/days';
import { toAmountInput, type MoneyStyle } from '@tillnote/core/money/format';
import type { EntryType } from '@tillnote/core/records';
import { v4 as newId } from 'uuid';
import type { RuleInput } from '../../services/repeats/repeats';
import { nextDay } from '../../services/repeats/schedule';
import type { CategoryBook } from '../../storage/categoryBook';
import type { RepeatRule } from '../../storage/schema';

export type RuleFields = Omit<RuleInput, 'amountMinor'> & { amount: string };

/** Rent is what most shops set up first. */
export const likelyCategory = (book: CategoryBook, type: EntryType) =>
  book.ofType(type).find(({ builtInName }) => builtInName === 'Rent') ?? book.other(type);

export const blankRule = (book: CategoryBook, today: Day): RuleFields => ({
  id: newId(),
  type: 'expense',
  amount: '',
  categoryId: likelyCategory(book, 'expense').id,
  note: '',
  paymentMethod: null,
  every: 'month',
  startDate: today,
  endDate: null,
});

/** An edit is about the entries still to come, so it opens on the next one. */
export const fieldsOf = (
  rule: RepeatRule,
  book: CategoryBook,
  today: Day,
  money: MoneyStyle,
): RuleFields => ({
  ...rule,
  amount: toAmountInput(rule.amountMinor, money),
  categoryId: book.of(rule).id,
  startDate: nextDay(rule, today),
});
