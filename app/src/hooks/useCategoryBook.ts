import { useMemo } from 'react';
import { categoryBook } from '../storage/categoryBook';
import { selectRecords } from '../storage/records';
import { useStored } from './useStored';

/** The same book until a category changes, so that rows drawn from it need not be drawn again. */
export function useCategoryBook(ledgerId: string) {
  const { data, error, refetch } = useStored(['categories', ledgerId], (db) =>
    selectRecords(db, ledgerId, 'category'),
  );
  return { data: useMemo(() => data && categoryBook(data), [data]), error, refetch };
}
