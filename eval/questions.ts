import { readFileSync } from 'node:fs';
import { buildAggregates } from '@tillnote/core/aggregates';
import { daySchema } from '@tillnote/core/days';
import { amountSchema, entryTypeSchema } from '@tillnote/core/records';
import type { AiContext } from '@tillnote/core/wire/ai';
import type { Aggregates, AskResult } from '@tillnote/core/wire/ask';
import { z } from 'zod';
import { answerQuestion } from '../server/src/ai/questions/answerQuestion';
import type { RunCase, Verdict } from './kind';

const expectSchema = z.object({
  figureMinor: z.int().optional(),
  difference: z.boolean().optional(),
  mentions: z.union([z.string(), z.array(z.string())]).default([]),
  declines: z.boolean().optional(),
});

const caseSchema = z.object({
  text: z.string(),
  /** The questions before this one in the chat. */
  after: z.array(z.string()).default([]),
  ledger: z.string(),
  expect: expectSchema.optional(),
});

const entrySchema = z.object({
  date: daySchema,
  type: entryTypeSchema,
  category: z.string(),
  amountMinor: amountSchema,
});

function readLedger(path: string) {
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines
    .filter((line) => line.trim())
    .map((line) => ({ ...entrySchema.parse(JSON.parse(line)), count: 1 }));
}

/** The built-in categories, and any others that the ledger's entries use. */
function categoriesOf({ categories }: AiContext, aggregates: Aggregates) {
  const own = aggregates.categories
    .filter(
      ({ name, type }) => !categories.some((each) => each.name === name && each.type === type),
    )
    .map(({ name, type }) => ({ name, type, builtInName: null }));
  return [...categories, ...own];
}

function judge(result: AskResult, expected: z.infer<typeof expectSchema>): Verdict {
  if (result.declined) return expected.declines ? 'right' : 'blank';
  if (expected.declines) return 'wrong';
  const sized = (amount = NaN) => (expected.difference ? Math.abs(amount) : amount);
  const hasFigure =
    expected.figureMinor === undefined ||
    sized(result.figures[0]?.amountMinor) === sized(expected.figureMinor);
  const hasWords = [expected.mentions].flat().every((words) => result.text.includes(words));
  return hasFigure && hasWords ? 'right' : 'wrong';
}

export function load(): RunCase {
  const ledgers = new Map<string, ReturnType<typeof readLedger>>();
  return ({ fields, context, resolve }) => {
    const { text, after, ledger, expect } = caseSchema.parse(fields);
    const entries = ledgers.get(ledger) ?? readLedger(resolve(ledger));
    ledgers.set(ledger, entries);

    const start = performance.now();
    const aggregates = buildAggregates(entries, context.today);
    const result = answerQuestion({
      ...context,
      categories: categoriesOf(context, aggregates),
      question: text,
      earlierQuestions: after,
      aggregates,
    });
    return {
      label: [...after, text].join(' → '),
      line: { ...result, ms: performance.now() - start },
      verdicts: { ...(expect && { answer: judge(result, expect) }) },
      detail: `expected ${JSON.stringify(expect)}, got ${result.text}`,
    };
  };
}
