import { ENTRY_TYPES, type EntryType } from '@tillnote/core/records';
import type { Draft } from '@tillnote/core/wire/ai';
import { isOther, readCategoryBook } from '../../storage/categoryBook';
import type { Reader } from '../../storage/database';
import { listFilings } from '../../storage/filings';
import type { Category } from '../../storage/schema';
import { cluesIn } from './noteClues';

/** How much a note shares with an earlier one, the most first. */
const LIKENESSES = ['same', 'phrase', 'word'] as const;
type Likeness = (typeof LIKENESSES)[number];

export type ShopMemory = (
  type: EntryType,
  note: string,
) => { category: Category; likeness: Likeness } | null;

const keyOf = (type: EntryType, likeness: Likeness, clue: string) => `${type} ${likeness} ${clue}`;

/** Where this ledger's suppliers and goods have been filed. Read it once and ask it often. */
export async function readShopMemory(db: Reader, ledgerId: string): Promise<ShopMemory> {
  const book = await readCategoryBook(db, ledgerId);
  // The same note follows its latest filing. A lesser clue that points two ways becomes null.
  const known = new Map<string, Category | null>();

  function learn(note: string, category: Category) {
    const clues = cluesIn(note);
    for (const likeness of LIKENESSES) {
      for (const clue of clues[likeness]) {
        const key = keyOf(category.type, likeness, clue);
        const isDisputed = likeness !== 'same' && known.has(key) && known.get(key) !== category;
        known.set(key, isDisputed ? null : category);
      }
    }
  }

  for (const type of ENTRY_TYPES) {
    for (const { note, categoryId } of await listFilings(db, ledgerId, type)) {
      const category = book.of({ type, categoryId });
      if (!isOther(category)) learn(note, category);
    }
  }

  return (type, note) => {
    const clues = cluesIn(note);
    for (const likeness of LIKENESSES) {
      const [category, ...others] = new Set(
        clues[likeness].flatMap((clue) => known.get(keyOf(type, likeness, clue)) ?? []),
      );
      if (category)
        return likeness === 'same' || others.length === 0 ? { category, likeness } : null;
    }
    return null;
  };
}

function namesItsCategory({ note, category }: Draft): boolean {
  const said = cluesIn(note).word;
  const name = cluesIn(category).word;
  return name.length > 0 && name.every((word) => said.includes(word));
}

/** The shop's habit beats the server's guess. A loose likeness is marked for a second look. */
export function asTheShopFilesIt<Read extends Draft>(draft: Read, recall: ShopMemory): Read {
  const habit = recall(draft.type, draft.note);
  if (!habit) return draft;
  const category = habit.category.name;
  const otherDoubts = draft.unsure.filter((field) => field !== 'category');
  const settled = { ...draft, category, unsure: otherDoubts };
  const doubted = { ...draft, category, unsure: [...otherDoubts, 'category'] };

  if (habit.likeness === 'same' || category === draft.category) return settled;
  if (draft.unsure.includes('category')) return habit.likeness === 'phrase' ? settled : doubted;
  return habit.likeness === 'phrase' && !namesItsCategory(draft) ? doubted : draft;
}
