import type { Draft } from '@tillnote/core/wire/ai';
import { z } from 'zod';
import { type Verdict, verdictOf } from './kind';

/** A field that a case leaves out is not scored. */
export const expectedDraftsSchema = z.array(
  z.object({
    amountMinor: z.int().nullable().default(null),
    type: z.string().nullish(),
    categories: z.array(z.string()).nullish(),
    date: z.string().nullish(),
  }),
);

type Expected = z.infer<typeof expectedDraftsSchema>;

export function amountsVerdict(drafts: Draft[], expected: Expected): Verdict {
  const verdicts = Array.from({ length: Math.max(drafts.length, expected.length) }, (_, index) =>
    verdictOf(drafts[index]?.amountMinor ?? null, expected[index]?.amountMinor ?? null),
  );
  return (['wrong', 'blank'] as const).find((each) => verdicts.includes(each)) ?? 'right';
}

export function fieldsVerdict(drafts: Draft[], expected: Expected): Verdict {
  const othersAgree = expected.every(({ type, categories, date }, index) => {
    const draft = drafts[index];
    return (
      draft &&
      drafts.length === expected.length &&
      draft.type === (type ?? draft.type) &&
      draft.date === (date ?? draft.date) &&
      (categories?.includes(draft.category) ?? true)
    );
  });
  return othersAgree ? amountsVerdict(drafts, expected) : 'wrong';
}

export function compareDrafts(drafts: Draft[], expected: Expected = []): string {
  const wanted = expected.map((each) => [
    each.type,
    each.amountMinor,
    each.categories?.join('/'),
    each.date,
  ]);
  const given = drafts.map((each) => [each.type, each.amountMinor, each.category, each.date]);
  const written = (rows: unknown[][]) =>
    rows.map((row) => row.filter(Boolean).join(' ')).join('; ') || 'nothing';
  return `expected ${written(wanted)}, got ${written(given)}`;
}
