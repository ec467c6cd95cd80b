import { useRuntime } from '../context/runtime';
import { readStanding } from '../services/plan/standing';
import type { Ledger } from '../storage/schema';
import { useStored } from './useStored';
import { useToday } from './useToday';

/** The plan and AI count that apply inside the ledger, or without one the user's own. */
export function useStanding(ledger?: Ledger) {
  const { clock } = useRuntime();
  const today = useToday();
  return useStored(['standing', ledger?.id, today], (db) => readStanding(db, clock.now(), ledger))
    .data;
}
