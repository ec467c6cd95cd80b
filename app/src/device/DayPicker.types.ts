import type { Day } from '@tillnote/core/days';
import type { ReactNode } from 'react';

export interface DayPickerProps {
  label: string;
  day: Day;
  onPick(day: Day): void;
  isDark: boolean;
  accent: string;
  /** What the closed picker looks like. */
  children: ReactNode;
}
