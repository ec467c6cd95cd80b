import { createContext } from 'react';
import type { Ledger } from '../storage/schema';
import { useProvided } from './runtime';

export const LedgersContext = createContext<{ all: Ledger[]; selected: Ledger } | null>(null);

export const useLedgers = () => useProvided(LedgersContext).all;

/** The ledger chosen in Home's switcher. */
export const useLedger = () => useProvided(LedgersContext).selected;
