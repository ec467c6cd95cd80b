import type { DayClose } from '../../storage/schema';

/** What the person at the till types. */
export type TillCount = Pick<
  DayClose,
  'floatMinor' | 'bankedMinor' | 'takenHomeMinor' | 'countedMinor'
>;

/** What the books say went through the till. */
export type CashFlow = Pick<DayClose, 'cashInMinor' | 'cashOutMinor'>;

export type TillFigures = TillCount & CashFlow;

export function expectedInTill(figures: Omit<TillFigures, 'countedMinor'>): number {
  const { floatMinor, cashInMinor, cashOutMinor, bankedMinor, takenHomeMinor } = figures;
  return floatMinor + cashInMinor - cashOutMinor - bankedMinor - takenHomeMinor;
}

/** Positive when the till is over, negative when it is short. */
export const overOrShort = (figures: TillFigures) => figures.countedMinor - expectedInTill(figures);
