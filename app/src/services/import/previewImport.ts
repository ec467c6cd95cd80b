import { shiftDays, type Day, type DayRange } from '@tillnote/core/days';
import { toDecimalText } from '@tillnote/core/money/format';
import { fold } from '@tillnote/core/text';
import { parse as idBytes, v5 as derivedId } from 'uuid';
import { readCategoryBook } from '../../storage/categoryBook';
import { entriesBetween, importNotes, takenIds } from '../../storage/imports';
import type { Ledger } from '../../storage/schema';
import { readShopMemory } from '../capture/shopMemory';
import { todayOn, type Runtime } from '../runtime';
import { batchesOf, breathe } from './batches';
import { LOOK_ALIKE_DAYS, pairLookAlikes } from './lookAlikes';
import type { Answers, Question } from './reader/question';
import { readStatement } from './reader/readStatement';
import type { ReadEntry, Row, Statement } from './reader/statement';

export interface Candidate extends ReadEntry {
  id: string;
}

export interface Preview extends Omit<Statement, 'entries'> {
  /** The rows that the ledger does not have yet. */
  candidates: Candidate[];
  alreadyIn: number;
  /** Those that the owner left out of an earlier import. */
  untickedBefore: Candidate[];
  /** With the day of the entry that each resembles. */
  lookAlikes: Map<Candidate, Day>;
  /** Whether income was recorded in the app on the file's days. */
  hasTypedIncome: boolean;
}

export function rangeOf(rows: { date: Day }[]): DayRange | undefined {
  const days = [...new Set(rows.map(({ date }) => date))].sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to ? { from, to } : undefined;
}

/** The same row always gets the same id, and its identical twin in the same file the next one. */
function idMaker({ id, minorDigits }: Ledger) {
  const namespace = idBytes(id);
  const seen = new Map<string, number>();
  return ({ exportedId, date, type, amountMinor, note }: ReadEntry) => {
    const amount = Number(toDecimalText(amountMinor, minorDigits));
    const key = exportedId ?? [date, type, amount, fold(note)].join();
    const nth = (seen.get(key) ?? 0) + 1;
    seen.set(key, nth);
    return derivedId(new TextEncoder().encode(`${nth} ${key}`), namespace);
  };
}

async function compareWithLedger({ database }: Runtime, ledger: Ledger, entries: ReadEntry[]) {
  const idOf = idMaker(ledger);
  const recall = await database.read((db) => readShopMemory(db, ledger.id));
  const categoryOf = ({ category, type, payee }: ReadEntry) => {
    const usual = category ? null : recall(type, payee);
    return usual && usual.likeness !== 'word' ? usual.category.name : category;
  };
  const candidates: Candidate[] = [];
  const matched = new Set<string>();
  for (const batch of batchesOf(entries)) {
    const rows = batch.map((entry) => ({ ...entry, id: idOf(entry), category: categoryOf(entry) }));
    const idsOf = ({ id, exportedId }: Candidate) => (exportedId ? [id, exportedId] : [id]);
    const taken = await database.read((db) => takenIds(db, ledger.id, rows.flatMap(idsOf)));
    taken.forEach((id) => matched.add(id));
    candidates.push(...rows.filter((row) => !idsOf(row).some((id) => taken.has(id))));
    await breathe();
  }
  const range = rangeOf(candidates);
  const around = range && {
    from: shiftDays(range.from, -LOOK_ALIKE_DAYS),
    to: shiftDays(range.to, LOOK_ALIKE_DAYS),
  };
  const near = around ? await database.read((db) => entriesBetween(db, ledger.id, around)) : [];
  const others = near.filter(({ id }) => !matched.has(id));
  const notes = await database.read(importNotes(ledger.id).read);
  const unticked = new Set(notes.flatMap(({ leftOutIds }) => leftOutIds));
  return {
    candidates,
    untickedBefore: candidates.filter(({ id }) => unticked.has(id)),
    alreadyIn: entries.length - candidates.length,
    lookAlikes: pairLookAlikes(candidates, others),
    hasTypedIncome: others.some(({ type, source }) => type === 'income' && source !== 'import'),
  };
}

/** What importing a file's rows would add, or the next thing to ask. Nothing is stored. */
export async function previewImport(
  runtime: Runtime,
  ledger: Ledger,
  rows: Row[],
  answers: Answers = {},
): Promise<Preview | { question: Question }> {
  const { live } = await runtime.database.read((db) => readCategoryBook(db, ledger.id));
  const { currency, minorDigits } = ledger;
  const setting = {
    currency,
    minorDigits,
    categories: live,
    locale: runtime.locale,
    today: todayOn(runtime),
  };
  const read = readStatement(rows, setting, answers);
  if ('question' in read) return read;
  const { entries, ...rest } = read;
  return { ...rest, ...(await compareWithLedger(runtime, ledger, entries)) };
}
