const MY = '(?:my|our|the)';
const COSTS = '(?:costs|expenses|bills|outgoings|overheads|spending)';
const MONEY = `(?:${COSTS}|money|cash|budget|income|takings|profits?)`;
const QUESTION_WORD = '(?:whats?|how|which|when|where|if|whether|for|about)';
const WONDERING = '(?:asks|asking|asked|know|wondering|remember|recall|sure|forgotten|track of)';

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

  ['(last|this|in the|during the) fall', '$1 autumn'],
  ['(on|since|before|after|from|until|to|of) christmas(?! day| eve)', '$1 christmas day'],
  [
    '(on|since|before|after|from|until|to) (?:the )?new years?(?!s? day|s? eve)',
    '$1 new years day',
  ],
  ['christmas week', 'week of christmas day'],
  ['(?:a )?couple(?: of)?', '2'],
  ['few', '3'],
];
