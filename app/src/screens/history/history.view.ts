import { formatDay } from '@tillnote/core/dayFormat';
import type { EntryVersion } from '@tillnote/core/history';
import { formatMoney, formatSignedMoney } from '@tillnote/core/money/format';
import { signedAmount } from '@tillnote/core/records';
import { ROLE_LABELS } from '@tillnote/core/roles';
import type { CategoryBook } from '../../storage/categoryBook';

type Deed = 'Recorded' | 'Changed' | 'Deleted' | 'Brought back';

/** One version of an entry, as a person reads it. */
export interface Step {
  id: string;
  entryId: string;
  deed: Deed;
  who: string;
  at: number;
  title: string;
  figure: string;
  differences: { label: string; from: string; to: string }[];
}

interface Wording {
  book: CategoryBook;
  locale: string;
}

const NONE = 'none';

function factsOf({ entry, currency, minorDigits }: EntryVersion, { book, locale }: Wording) {
  const style = { currency, minorDigits, locale };
  const money = (amountMinor: number | null) =>
    amountMinor === null ? '' : formatMoney(amountMinor, style);
  return {
    Amount: formatSignedMoney(signedAmount(entry), style),
    Type: entry.type,
    Category: book.all.find(({ id }) => id === entry.categoryId)?.name ?? book.of(entry).name,
    Date: formatDay(entry.date, locale),
    Note: entry.note,
    'Paid by': entry.paymentMethod ?? '',
    Tax: money(entry.taxMinor),
    Items: entry.items
      .map(({ name, amountMinor }) => `${name} ${money(amountMinor)}`.trim())
      .join(', '),
  };
}

function differencesOf(before: EntryVersion, after: EntryVersion, wording: Wording) {
  const earlier = new Map(Object.entries(factsOf(before, wording)));
  const differences = Object.entries(factsOf(after, wording))
    .filter(([label, fact]) => fact !== earlier.get(label))
    .map(([label, fact]) => ({ label, from: earlier.get(label) || NONE, to: fact || NONE }));

  const [had, has] = [before.entry.receiptPhotoId, after.entry.receiptPhotoId];
  if (had === has) return differences;
  const added = had ? 'another photo' : 'a photo';
  return [
    ...differences,
    { label: 'Receipt', from: had ? 'a photo' : NONE, to: has ? added : NONE },
  ];
}

function deedOf({ entry }: EntryVersion, before?: EntryVersion): Deed {
  if (entry.deleted && !before?.entry.deleted) return 'Deleted';
  if (!before) return 'Recorded';
  return before.entry.deleted && !entry.deleted ? 'Brought back' : 'Changed';
}

/** From versions oldest first to steps newest first. A save that changed nothing is no step. */
export function stepsOf(versions: EntryVersion[], wording: Wording): Step[] {
  const steps = versions.map((version, index): Step => {
    const { id, entryId, entry, editorName, receivedAt } = version;
    const before = versions[index - 1];
    const { Note, Category, Amount } = factsOf(version, wording);
    return {
      id,
      entryId,
      deed: deedOf(version, before),
      // The server hears of every change, except the owner's while the ledger is not shared.
      who: before && receivedAt === null ? ROLE_LABELS.owner : editorName,
      at: entry.updatedAt || entry.createdAt,
      title: Note || Category,
      figure: Amount,
      differences: before ? differencesOf(before, version, wording) : [],
    };
  });
  return steps
    .filter(({ deed, differences }) => deed !== 'Changed' || differences.length > 0)
    .reverse();
}
