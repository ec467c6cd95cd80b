import type { DayRange } from '@tillnote/core/days';
import { parseAmount, type AmountConventions } from '@tillnote/core/money/parse';
import type { EntryType, PaymentMethod } from '@tillnote/core/records';
import { fold } from '@tillnote/core/text';
import { and, between, eq, not, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from './bulk';
import { isOther, type CategoryBook } from './categoryBook';
import { entries, type Category, type dayTotals } from './schema';

/** The stored category ids that count under one category today. */
interface CategoryScope {
  type: EntryType;
  ids: string[];
  /** Other also takes ids that the ledger does not know, so it lists what it leaves out. */
  allBut: boolean;
}

/** One word of a search, with the categories and the amount that it could also mean. */
interface SearchTerm {
  text: string;
  categories: CategoryScope[];
  amountMinor?: number;
}

/** Lists and totals take the same filter, so a total always belongs to what is shown. */
export interface EntryFilter {
  ledgerId: string;
  range?: DayRange;
  type?: EntryType;
  category?: CategoryScope;
  /** Null picks the entries that have none. */
  paymentMethod?: PaymentMethod | null;
  amountMinor?: number;
  search?: SearchTerm[];
  /** Picks the deleted entries in place of the others. */
  deleted?: boolean;
}

const MAX_SEARCH_WORDS = 12;

export function categoryScope(book: CategoryBook, category: Category): CategoryScope {
  const { type } = category;
  const allBut = isOther(category);
  const ids = book.all
    .map(({ id }) => id)
    .filter((categoryId) => (book.of({ type, categoryId }).id === category.id) !== allBut);
  return { type, ids, allBut };
}

/** Every word must be found in the note, an item or the category's name, or be the amount. */
export function searchTerms(query: string, book: CategoryBook, conventions: AmountConventions) {
  const folded = fold(query);
  const isOneAmount = !/[a-z]/.test(folded) && parseAmount(folded, conventions).ok;
  const words = isOneAmount ? [folded] : folded.split(' ');
  return words
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS)
    .map((text): SearchTerm => {
      const amount = parseAmount(text, conventions);
      const named = book.live.filter(({ name }) => ` ${fold(name)}`.includes(` ${text}`));
      return {
        text,
        categories: named.map((category) => categoryScope(book, category)),
        amountMinor: amount.ok ? amount.amountMinor : undefined,
      };
    });
}

type Filterable = typeof entries | typeof dayTotals;

function inScope(table: Filterable, { type, ids, allBut }: CategoryScope) {
  const listed = isAnyOf(table.categoryId, ids);
  return and(eq(table.type, type), allBut ? not(listed) : listed);
}

const hasAmount = (amountMinor?: number) =>
  amountMinor === undefined ? undefined : eq(entries.amountMinor, amountMinor);

const matchesTerm = ({ text, categories, amountMinor }: SearchTerm) =>
  or(
    sql`instr(${entries.searchText}, ${text})`,
    hasAmount(amountMinor),
    ...categories.map((scope) => inScope(entries, scope)),
  );

/** Whether the filter asks about something that the sums by day do not hold. */
export const needsEntries = ({ search, amountMinor, deleted }: EntryFilter) =>
  !!search?.length || amountMinor !== undefined || !!deleted;

/** The part of a filter that entries and their sums by day have in common. */
export function sharedConditions(table: Filterable, filter: EntryFilter): SQL | undefined {
  const { ledgerId, range, type, category, paymentMethod } = filter;
  return and(
    eq(table.ledgerId, ledgerId),
    range && between(table.date, range.from, range.to),
    type && eq(table.type, type),
    category && inScope(table, category),
    paymentMethod === undefined
      ? undefined
      : sql`coalesce(${table.paymentMethod}, '') = ${paymentMethod ?? ''}`,
  );
}

export const entryConditions = (filter: EntryFilter): SQL | undefined =>
  and(
    sharedConditions(entries, filter),
    eq(entries.deleted, filter.deleted ?? false),
    hasAmount(filter.amountMinor),
    ...(filter.search ?? []).map(matchesTerm),
  );
