import { listOf } from '../../categories/phrases';
import { WEEKDAYS } from './calendar';
import { FILLER } from './filler';

const MY = '(?:my|our|the)';
const COSTS = '(?:costs|expenses|bills|outgoings|overheads|spending)';
const MONEY = `(?:${COSTS}|money|cash|budget|income|takings|profits?)`;
const QUESTION_WORD = '(?:whats?|how|which|when|where|if|whether|for|about)';
const WONDERING = '(?:asks|asking|asked|know|wondering|remember|recall|sure|forgotten|track of)';
const JUST_OVER = '(?:(?:thats?|which) (?:has )?)?just (?:gone|ended|finished|passed|past)';
const PAPERWORK = `${MY} (?:(?:tax|vat) return|self assessment|taxes|books|accounts|paperwork)`;
const BUSY_WITH =
  '(?:doing|filling (?:in|out)|filing|preparing|finishing|sorting(?: out)?|working on)';
const SHOP = `(?:${listOf(FILLER.theShop).join('|')}|business)`;
const BEFORE_A_DAY = '(on|since|before|after|from|until|to|of|between|and)';

/** Turns of phrase whose words mislead one by one, each with a plainer way to say it. */
export const IDIOMS: [pattern: string, plainer: string][] = [
  [`^(?:i|im|ive|we|my|our) (?:\\w+ ){0,4}?${WONDERING}(?= ${QUESTION_WORD}\\b)`, ''],
  [`^(?:im |i am |were |we are )?(?:just )?${BUSY_WITH} ${PAPERWORK}`, ''],
  [`(?<!(?:pay|paid|spend|spent|me|us) )for ${PAPERWORK}`, ''],
  [`^(?:morning|afternoon|evening)(?= plus| ${QUESTION_WORD})`, ''],
  ['(?:was|is|did|were|has)nt (?:it|we|i|they)', ''],
  [
    `(?:(?<!as )an?(?: average| typical)?|other|another|similar)(?: small)? ${SHOP}e?s?(?! ${MONEY}| expense| cost)`,
    'competitor',
  ],
  ['^what(?:s| is| are) (?:an? )?\\w+$|^what does .+ mean$', 'define'],

  [`(i|we) cover(?:ed|ing)? (?:all )?(?:${MY} )?${COSTS}`, '$1 break even'],
  [`(?:left|leave|leaving) ${MY} (?:pocket|hand|account|till|business|shop)s?`, 'money out'],
  [`(?:went|go|goes|gone|going|put) (?:through|into) ${MY} (?:till|register|shop)s?`, 'came in'],
  [
    `(?:takes?|taking|took|eats?|eating|ate) (?:up |into )?(?:most|the \\w+est \\w+)(?: out)? of ${MY} ${MONEY}`,
    'costs most',
  ],
  ['what(?:s| is) (?:draining|swallowing|consuming|hurting|killing)', 'whats eating'],
  ['(?:make|made|making|win|won)(?: money)? or (lose|lost|losing)', '$1'],
  ['(i|we) had in', '$1 received'],
  ['(i|we) bank', '$1 banked'],
  ['(?:pay|paid|paying) (?:its|my|our) way', 'break even'],
  ['(have|got|whats) down (for|as|under)', '$1 recorded $2'],
  [`(?<!(?:${MY}|your|all|these|many|of) )(?:books|records)`, 'products'],
  ['goods', 'merchandise'],
  ['(more|less|better|worse|higher|lower) then', '$1 than'],

  [`(?:the |this )?(week|weekend|month|quarter|year|\\w+day) ${JUST_OVER}`, 'last $1'],
  ['since (?:i|we) (?:first )?(?:started|opened|began)(?: trading)?', 'since opening'],
  ['since the (?:start|beginning)(?! of)', 'since opening'],
  ['(last|this|in the|during the) fall', '$1 autumn'],
  [`${BEFORE_A_DAY} christmas(?! day| eve| week)`, '$1 christmas day'],
  [`${BEFORE_A_DAY} (?:the )?new years?(?!s? day|s? eve)`, '$1 new years day'],
  ['(?:trading|working|single) day(?= (?:of|in) the week)', 'day'],
  ['when (?:in|during) the week', 'which weekday'],
  ['(?<!top |q |quarter )4(?= last| this)', 'for'],
  ['(half of (\\d{4}|(?:last|this) year) .*(?:first|second) half)(?! of)', '$1 of $2'],
  [
    `(?<!on )(${WEEKDAYS.join('|')}|weekend)s(?= (?:${MONEY}|sales|tips|total|revenue|turnover|earnings)\\b)`,
    '$1',
  ],
  ['christmas week', 'week of christmas day'],
  ['(?:a )?couple(?: of)?', '2'],
  ['few', '3'],
];
