import { dayOf, type Day } from '@tillnote/core/days';
import { defaultTax } from '@tillnote/core/money/tax';
import { repeatRuleSchema, type RecordOf } from '@tillnote/core/records';
import { Refusal } from '@tillnote/core/refusal';
import { can } from '@tillnote/core/roles';
import { v5 as derivedId } from 'uuid';
import { readCategoryBook } from '../../storage/categoryBook';
import type { Reader, Writer } from '../../storage/database';
import { newEntry } from '../../storage/entries';
import { ledgerToChange, listLedgers } from '../../storage/ledgers';
import {
  editRecords,
  findRecords,
  putRecords,
  selectRecords,
  stateAfterEdit,
} from '../../storage/records';
import type { Ledger } from '../../storage/schema';
import type { Runtime } from '../runtime';
import { dueDays, runsOn, startAfterEdit, type Schedule } from './schedule';

/** In an edit, `startDate` is the day of the next entry. */
export type RuleInput = Omit<RecordOf<'repeatRule'>, 'updatedAt' | 'deleted'>;

// Older than any edit or deletion, which so beats a second phone or a restore making the same entry.
const NEVER_EDITED = 0;

export const listRules = async (db: Reader, ledgerId: string) =>
  (await selectRecords(db, ledgerId, 'repeatRule')).filter(({ deleted }) => !deleted);

export const findRule = async (db: Reader, ledgerId: string, ruleId: string) =>
  (await findRecords(db, ledgerId, 'repeatRule', [ruleId])).get(ruleId) ?? null;

export function scheduleProblems(schedule: Schedule, today: Day, isEdit: boolean) {
  return {
    startDate:
      isEdit && schedule.startDate < today
        ? 'Pick today or a later day. Past entries stay as they are.'
        : undefined,
    endDate: runsOn(schedule, schedule.startDate)
      ? undefined
      : `The last day is before the ${isEdit ? 'next' : 'first'} entry.`,
  };
}

const entryIdOn = (day: Day, rule: RuleInput) => derivedId(day, rule.id);

/** The due days after the rule's latest entry. A deleted entry counts as made. */
async function missedDays(tx: Writer, ledgerId: string, rule: RuleInput): Promise<Day[]> {
  const due = dueDays(rule, dayOf(tx.now));
  // Nearly always the last one is there, so the look back starts short.
  for (let reach = 1; ; reach *= 10) {
    const latest = due.slice(-reach);
    const ids = latest.map((day) => entryIdOn(day, rule));
    const made = await findRecords(tx, ledgerId, 'entry', ids);
    if (made.size > 0 || reach >= due.length) {
      return latest.slice(ids.map((id) => made.has(id)).lastIndexOf(true) + 1);
    }
  }
}

async function makeMissedEntries(tx: Writer, ledger: Ledger, rule: RuleInput): Promise<number> {
  const days = await missedDays(tx, ledger.id, rule);
  if (days.length === 0) return 0;
  const { type, amountMinor, note, paymentMethod } = rule;
  const category = (await readCategoryBook(tx, ledger.id)).of(rule);
  const made = days.map((date) =>
    newEntry(ledger, tx.now, {
      id: entryIdOn(date, rule),
      date,
      type,
      amountMinor,
      note,
      paymentMethod,
      categoryId: category.id,
      taxMinor: defaultTax(amountMinor, ledger, category),
      source: 'repeat',
      updatedAt: NEVER_EDITED,
    }),
  );
  await putRecords(tx, ledger.id, 'entry', made, stateAfterEdit(ledger));
  return made.length;
}

export const catchUpRepeats = ({ database }: Runtime) =>
  database.write(async (tx) => {
    for (const ledger of await listLedgers(tx)) {
      if (!can(ledger.role, 'manageRepeats')) continue;
      for (const rule of await listRules(tx, ledger.id)) await makeMissedEntries(tx, ledger, rule);
    }
  });

/** The rule as it stands, once it has made all that was due on its present terms. */
async function ruleToChange(tx: Writer, ledgerId: string, ruleId: string) {
  const ledger = await ledgerToChange(tx, ledgerId, 'manageRepeats');
  const rule = await findRule(tx, ledgerId, ruleId);
  if (rule && !rule.deleted) await makeMissedEntries(tx, ledger, rule);
  return { ledger, rule };
}

/** Adds or changes a rule, and returns how many entries that made. */
export const saveRule = ({ database }: Runtime, ledgerId: string, input: RuleInput) =>
  database.write(async (tx) => {
    const today = dayOf(tx.now);
    const { ledger, rule: before } = await ruleToChange(tx, ledgerId, input.id);
    const problem = Object.values(scheduleProblems(input, today, !!before)).find(Boolean);
    if (problem) throw new Refusal(problem);
    const startDate = before ? startAfterEdit(before, input, today) : input.startDate;
    const rule = repeatRuleSchema.parse({ ...input, startDate, deleted: false, updatedAt: tx.now });
    await editRecords(tx, ledger, 'repeatRule', [rule]);
    return makeMissedEntries(tx, ledger, rule);
  });

/** The entries that it has made stay. */
export const stopRule = ({ database }: Runtime, ledgerId: string, ruleId: string) =>
  database.write(async (tx) => {
    const { ledger, rule } = await ruleToChange(tx, ledgerId, ruleId);
    if (rule) await editRecords(tx, ledger, 'repeatRule', [{ ...rule, deleted: true }]);
  });
