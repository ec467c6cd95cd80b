import type { EntryType } from '@tillnote/core/records';
import { type Categories, rankCategories, WEIGHTS } from '../categories/pickCategory';
import { GLUE, has, is, type Part, PAYMENTS, says, textOf, until, VERBS } from './part';
import { isPause } from './sentence';

/** A verb's surroundings in its clause. */
interface Setting {
  verb: Part;
  earlier: Part[];
  later: Part[];
  categories: Categories;
}

/** How strongly the things named point to each type. */
export type Leaning = Record<EntryType, number>;

export function leaningOf(parts: Part[], categories: Categories): Leaning {
  const ranked = rankCategories(textOf(parts.filter((part) => !is(part, 'get'))), categories);
  const best = (type: EntryType) => ranked.find(({ category }) => category.type === type)?.score;
  return { income: best('income') ?? 0, expense: best('expense') ?? 0 };
}

const objectOf = ({ later }: Setting) =>
  later.find((part) => !is(part, ...GLUE, ...PAYMENTS, 'date', 'total'));

/** "Jo paid" is a customer's doing, but "rent paid" is still the shop's. */
function doerOf({ verb, earlier, categories }: Setting): 'shop' | 'customer' | 'payee' {
  const subject = until(earlier.toReversed(), 'joiner', ...VERBS).reverse();
  if (has(subject, 'speaker') || !has(subject, 'thing', 'count')) return 'shop';
  if (has(subject, 'payee')) return 'payee';
  if (has(subject, 'customer', 'label')) return 'customer';
  // In "Ben's pay" nobody does the paying.
  if (verb.word === 'pay' && is(earlier.at(-1), 'thing')) return 'shop';
  const { income, expense } = leaningOf(subject, categories);
  // In "spring order, paid 90" the doer is left out.
  if (isPause(verb.gap) && income < WEIGHTS.things) return 'shop';
  // Whatever is named in "coffee bought" was bought by the shop.
  return expense > (is(verb, 'buy') ? 0 : income) ? 'shop' : 'customer';
}

/** What comes in is income, unless it is a bill. */
const typeOfEarning = ({ earlier }: Setting): EntryType =>
  earlier.some(({ word }) => word.endsWith('bill')) ? 'expense' : 'income';

function typeOfPaying(setting: Setting): EntryType | undefined {
  const { earlier, later } = setting;
  // A closing "paid by card" says how, not who.
  if (
    has(earlier, 'price') &&
    has(later, ...PAYMENTS) &&
    !objectOf(setting) &&
    !has(earlier, 'speaker')
  )
    return undefined;
  const isToUs = is(later[0], 'us') || (later[0]?.word === 'out' && is(earlier.at(-1), 'thing'));
  const isByCustomer = later[0]?.word === 'by' && is(objectOf(setting), 'customer');
  return isToUs || isByCustomer || doerOf(setting) === 'customer' ? 'income' : 'expense';
}

/** "Charged 40 for a trim", but "the garage charged 40" and "was charged 40". */
function typeOfCharging(setting: Setting): EntryType {
  const { verb, earlier, later, categories } = setting;
  if (has(earlier, 'customer') && !is(later[0], 'us')) return 'income';
  const before = earlier.at(-1);
  const isPassive = ['got', 'was', 'were', 'been'].includes(before?.word ?? '');
  const { income, expense } = leaningOf(earlier, categories);
  const isByOther = is(before, 'thing') && !isPause(verb.gap) && expense >= income;
  return isPassive || isByOther || is(later[0], 'us') ? 'expense' : 'income';
}

/** "Took 240" and "350 received", but "the bank took 12". "Took a taxi" says nothing. */
function typeOfGetting(setting: Setting): EntryType | undefined {
  const before = setting.earlier.at(-1);
  const isOfMoney = is(objectOf(setting), 'price') || is(before, 'price');
  if (is(before, 'customer')) return isOfMoney ? 'expense' : 'income';
  // "Had the drains cleared, 85."
  if (!isOfMoney || (says(setting.earlier, 'had') && is(before, 'known'))) return undefined;
  const isFee = setting.later.some(({ word }) => /^(fees?|charges?|commission)$/.test(word));
  if (isFee && is(before, 'thing', ...PAYMENTS)) return 'expense';
  return is(before, 'payee') ? 'expense' : 'income';
}

/** "Fixed a boiler" is work done for pay. "Fixed the boiler" is probably the shop's own. */
function typeOfWorking({ earlier, later }: Setting): EntryType | undefined {
  const isOurs = ['the', 'our', 'my'].includes(later[0]?.word ?? '') && !has(later, 'customer');
  return isOurs || has(earlier, 'thing', 'price') ? undefined : 'income';
}

function typeOfVerb(setting: Setting): EntryType | undefined {
  const { verb, later } = setting;
  if (is(verb, 'sell')) return is(later[0], 'us') ? 'expense' : 'income';
  if (is(verb, 'earn')) return typeOfEarning(setting);
  if (is(verb, 'cost')) return 'expense';
  if (is(verb, 'buy', 'pay')) return typeOfPaying(setting);
  if (is(verb, 'charge')) return typeOfCharging(setting);
  const ofGetting = is(verb, 'get') ? typeOfGetting(setting) : undefined;
  return ofGetting ?? (is(verb, 'work') ? typeOfWorking(setting) : undefined);
}

/** A refund goes to a customer, and comes from anyone else. */
function typeOfRefund(clause: Part[]): EntryType | undefined {
  if (has(clause, 'us', 'payee')) return 'income';
  if (has(clause, 'customer')) return 'expense';
  if (has(clause, 'get') || says(clause, 'from')) return 'income';
  const verbAt = clause.findIndex(({ word }) => word === 'refunded');
  if (verbAt < 0) return undefined;
  // "Acme refunded 8", but "cake refunded 8".
  const doer = isPause(clause[verbAt]?.gap) ? undefined : clause[verbAt - 1];
  return is(doer, 'thing') && !is(doer, 'known') ? 'income' : 'expense';
}

/** Which way the first telling verb of a clause says that the money went. */
export function statedType(clause: Part[], categories: Categories): EntryType | undefined {
  const isRefund =
    has(clause, 'refund') ||
    (says(clause, 'got') && clause.some(({ word }) => /\bback$/.test(word)));
  let type = isRefund ? typeOfRefund(clause) : undefined;
  for (const [index, verb] of clause.entries()) {
    if (!is(verb, ...VERBS, 'work')) continue;
    type ??= typeOfVerb({
      verb,
      earlier: clause.slice(0, index),
      later: clause.slice(index + 1),
      categories,
    });
  }
  return type;
}
