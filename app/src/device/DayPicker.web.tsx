import { ALL_TIME, daySchema } from '@tillnote/core/days';
import { useState } from 'react';
import { View } from 'react-native';
import type { DayPickerProps } from './DayPicker.types';

const COVER = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;
const UNSEEN = { opacity: 0, border: 0, padding: 0, cursor: 'pointer' } as const;

/** The browser's own date input lies unseen over the field, and supplies the calendar. */
export function DayPicker({ label, day, onPick, isDark, accent, children }: DayPickerProps) {
  // While a year is being typed the input passes through days that are not real ones.
  const [typed, setTyped] = useState<string | null>(null);
  const focusRing = { outlineColor: accent, outlineWidth: 2, outlineStyle: 'solid' } as const;
  return (
    <View style={typed !== null && { ...focusRing, borderRadius: 12 }}>
      {children}
      <input
        type="date"
        required
        aria-label={label}
        value={typed ?? day}
        min={ALL_TIME.from}
        max={ALL_TIME.to}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setTyped(day)}
        onBlur={() => setTyped(null)}
        onChange={({ target: { value } }) => {
          setTyped(value);
          if (daySchema.safeParse(value).success) onPick(value);
        }}
        style={{ ...COVER, ...UNSEEN, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </View>
  );
}
