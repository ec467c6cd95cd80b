const MY = '(?:my|our|the)';
const COSTS = '(?:costs|expenses|bills|outgoings|overheads|spending)';
const MONEY = `(?:${COSTS}|money|cash|budget|income|takings|profits?)`;
const QUESTION_WORD = '(?:whats?|how|which|when|where|if|whether|for|about)';
const WONDERING = '(?:asks|asking|asked|know|wondering|remember|recall|sure|forgotten|track of)';
const JUST_OVER = '(?:(?:thats?|which) (?:has )?)?just (?:gone|ended|finished|passed|past)';
const BEFORE_A_DAY = '(on|since|before|after|from|until|to|of|between|and)';

/** Turns of phrase whose words mislead one by one, each with a plainer way to say it. */
export const IDIOMS: [pattern: string, plainer: string][] = [
  [`^(?:i|im|ive|we|my|our) (?:\\w+ ){0,4}?${WONDERING}(?= ${QUESTION_WORD}\\b)`, ''],
  ['^what(?:s| is| are) (?:an? )?\\w+$|^what does .+ mean$', 'define'],

  [`(i|we) cover(?:ed|ing)? (?:all )?(?:${MY} )?${COSTS}`, '$1 break even'],
  [`(?:left|leave|leaving) ${MY} (?:pocket|hand|account|till|business|shop)s?`, 'money out'],
  [
    `(?:takes?|taking|took|eats?|eating|ate) (?:up |into )?(?:most|the \\w+est \\w+)(?: out)? of ${MY} ${MONEY}`,
    'costs most',
  ],
  ['goods', 'merchandise'],
  ['(more|less|better|worse|higher|lower) then', '$1 than'],

  [`(?:the |this )?(week|weekend|month|quarter|year|\\w+day) ${JUST_OVER}`, 'last $1'],
  ['since (?:i|we) (?:first )?(?:started|opened|began)(?: trading)?', 'since opening'],
  ['since the (?:start|beginning)(?! of)', 'since opening'],
  ['(last|this|in the|during the) fall', '$1 autumn'],
  [`${BEFORE_A_DAY} christmas(?! day| eve| week)`, '$1 christmas day'],
  [`${BEFORE_A_DAY} (?:the )?new years?(?!s? day|s? eve)`, '$1 new years day'],
  ['christmas week', 'week of christmas day'],
  ['(?:a )?couple(?: of)?', '2'],
  ['few', '3'],
];
