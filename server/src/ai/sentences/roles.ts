import { exact, isWhole } from './exact';
import { type Figure, has, is, type Part, type Role, runOnFrom, UNITS, until, VERBS } from './part';
import { isPause } from './sentence';

/** A figure with what stands around it. The figures after it already have their roles. */
interface Setting {
  part: Part;
  figure: Figure;
  /** The parts before it, nearest first. */
  earlier: Part[];
  later: Part[];
  /** Its neighbours, where no pause comes between. */
  before: Part | undefined;
  after: Part | undefined;
}

/** How far a figure's role can depend on other words. */
const REACH = 10;

const priceFollows = ({ later }: Setting) => has(until(later, 'joiner'), 'price');

/** "Including 20 VAT" or "5 off". */
function isAside({ before, after, earlier, later }: Setting): boolean {
  const hasCompany = has(later, 'price') || earlier.some((part) => part.figure);
  return hasCompany && (is(before, 'including', 'beforeAside') || is(after, 'afterAside'));
}

/** "Size 12", "3 pm", "A4", "7up", or "table 5" with its price to come. */
function isLabel(setting: Setting): boolean {
  const { part, figure, before, after, earlier } = setting;
  if (is(before, 'numbering') || is(after, 'size')) return true;
  if (part.gap === '' && before && !is(before, 'times', 'total', 'joiner')) return true;
  if (
    after?.gap === '' &&
    is(after, 'thing') &&
    !is(after, 'known', ...UNITS) &&
    isWhole(figure.value)
  )
    return true;
  const isDescribed = is(earlier[1], 'thing', 'article') && !is(earlier[1], 'customer', 'payee');
  const hasPrice = priceFollows(setting) || until(earlier, 'joiner').some((each) => each.figure);
  return is(before, 'numbered') && isWhole(figure.value) && !isDescribed && hasPrice;
}

/** "Five pounds of potatoes" is a weight, unless it is the only sum that the ledger could mean. */
function isWeight(setting: Setting, ourCurrency: string): boolean {
  const { part, figure, after, earlier } = setting;
  if (!/pounds?$/.test(part.word)) return false;
  if (figure.currency !== ourCurrency) return after?.word === 'of' || priceFollows(setting);
  const pricePrecedes = is(earlier[0], 'preposition') && earlier[1]?.figure !== undefined;
  return after?.word === 'of' && (priceFollows(setting) || pricePrecedes);
}

/** The number in "3 cakes" counts them. The one in "500 rent" or "milk 3 eggs 4" does not. */
function countsThing(setting: Setting): boolean {
  const { figure, before, after, earlier, later } = setting;
  if (is(before, 'sell', 'buy') && is(later[0], 'thing')) return true;
  if (!is(after, 'thing')) return false;
  const phrase = until(later, 'joiner', ...VERBS);
  const isFew = figure.value < exact(10);

  if (is(before, 'known')) return false;
  if (isFew && is(after, 'countedSum') && after?.word.endsWith('s')) return true;
  if (is(after, 'sum')) return isFew && has(phrase, 'price');
  if (has(phrase, 'price') || (is(before, 'preposition') && earlier[1]?.figure)) return true;
  // "Paid 60 cleaners" and "made 190 doing nails".
  if (is(before, 'pay', 'cost', 'charge', 'earn') || (!isFew && after?.word.endsWith('ing')))
    return false;
  const noun = until(phrase, 'preposition', 'date', 'article').filter((part) => is(part, 'thing'));
  return isFew || noun.some((part) => /[^s]s$/.test(part.word) && !is(part, 'sum'));
}

function isCount(setting: Setting): boolean {
  const { part, figure, before, after, earlier, later } = setting;
  if (/^(a )?(half|quarter|couple)( of)?( an?)?$/.test(part.word)) return true;
  if (is(after, 'measure')) return true;
  if (!isWhole(figure.value) && !part.word.endsWith('half')) return false;
  if (is(after, ...UNITS) && !is(later[1], 'sum')) return true;
  if (is(after, 'period') || (after?.word === 'x' && is(later[1], 'thing'))) return true;
  // "3 £10 vouchers", "4 at 3.50", "3 for 10", "a box of 12" and "latte x2".
  if (after?.figure?.currency && is(later[1], 'thing') && !is(before, 'thing')) return true;
  if ((is(after, 'times') || after?.word === 'for') && is(later[1], 'price')) return true;
  if (before?.word === 'of' && is(earlier[1], 'container')) return true;
  if (before?.word === 'x' && !earlier[1]?.figure && priceFollows(setting)) return true;
  // "The blue one".
  if (part.word === 'one' && [...earlier, ...later].some((each) => each.figure)) return true;
  return countsThing(setting);
}

function roleOf(setting: Setting, ourCurrency: string): Role {
  if (isAside(setting)) return 'aside';
  if (setting.figure.currency) return isWeight(setting, ourCurrency) ? 'count' : 'price';
  if (isLabel(setting)) return 'label';
  return isCount(setting) ? 'count' : 'price';
}

/** Tags each figure as a price, a count, a label or an aside. */
export function withRoles(untagged: Part[], ourCurrency: string): Part[] {
  const parts = [...untagged];
  for (const [index, part] of [...untagged.entries()].reverse()) {
    if (!part.figure) continue;
    const setting = {
      part,
      figure: part.figure,
      earlier: parts.slice(Math.max(0, index - REACH), index).reverse(),
      later: parts.slice(index + 1, index + 1 + REACH),
      before:
        isPause(part.gap) && !is(parts[index - 1], 'numbering') ? undefined : parts[index - 1],
      after: runOnFrom(parts, index),
    };
    parts[index] = { ...part, tags: [roleOf(setting, ourCurrency)] };
  }
  return parts;
}
