/** First words that make a sentence an order. Ask AI only reads the books. */
// prettier-ignore
export const COMMANDS = [
  'add', 'log', 'record', 'put', 'pay', 'buy', 'sell', 'delete', 'remove', 'edit', 'export', 'send',
];

/** What owners often ask that totals cannot tell, with the reason that they are given. */
export const OUT_OF_SCOPE: Record<string, string> = {
  'I can tell you what has happened, but not what will.': `will, next, tomorrow, forecast, predict,
    prediction, projection, projected, expect, expected, on track, future, going to make,
    going to be, going to spend, going to earn, going to take, gonna`,

  'I can give you figures from your books, but not reasons or advice.': `why, should, afford, advice,
    advise, recommend, suggest, how can, how could, how do i, how do we, how to, can i, can we,
    could i, could we, what if, too, enough, worth it, to increase, to improve, to grow, save,
    any tips for, any tips on, some tips, whats a good, what is a good, meaning, define, explain,
    any good, do i need, do we need`,

  'Your books show what was paid and received, not what is owed. For tax, ask your accountant.': `owe,
    owed, owing, due, debt, unpaid, outstanding, overdue, have to pay, need to pay, do i need to pay,
    do we need to pay, deductible,
    deduct, claim, taxable, set aside, tax liability, my tax bill, our tax bill, before tax, pre tax`,

  'I only see totals by category and day, not people, products or single entries. Search All records for those.': `who,
    whos, whom, customer, client, product, item, seller, selling, dish, single, receipt, invoice,
    which supplier, which employee, which staff, staff member, member of staff, given amount,
    fixed costs, fixed expenses, which customer, what customer, which worker, each customer,
    each employee`,

  'I only see the books of this ledger, not those of other shops.': 'competitor, branch',

  'I am here for questions about your income, expenses and profit.':
    'are you, do you like, your name',

  'Your books keep the day of an entry, but not the time.': `hour, hourly, what time, time of day,
    morning, afternoon, evening, lunchtime, oclock, time on a, time on the, time of the day`,

  'I do not see how entries were paid. Reports has the split between cash, card and transfer.': `cash,
    card, transfer, contactless`,

  'I do not see the sales tax inside your entries. Reports shows tax collected and tax paid.':
    'vat, gst, hst, sales tax',

  'I see what came in and went out, not what is in the bank or on the shelves.': `balance,
    in the bank, bank account, in stock, stock level, stock do i have, stock do we have,
    money do i have, money do we have, money have i got, net worth, business worth, shop worth,
    stock worth, stock value, savings, my pension`,

  'I can give your profit after all expenses, but your books do not hold the cost of each thing sold.':
    'gross profit, gross margin, markup, mark up',
};
