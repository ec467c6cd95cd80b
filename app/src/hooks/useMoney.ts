import type { Denomination } from '@tillnote/core/money/currency';
import type { MoneyStyle } from '@tillnote/core/money/format';
import { useMemo } from 'react';
import { useRuntime } from '../context/runtime';

/** How a ledger's amounts are written and read on this device. */
export function useMoney({ currency, minorDigits }: Denomination): MoneyStyle {
  const { locale } = useRuntime();
  return useMemo(() => ({ currency, minorDigits, locale }), [currency, minorDigits, locale]);
}
