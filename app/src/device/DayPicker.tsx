import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf, noonOf } from '@tillnote/core/days';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import type { DayPickerProps } from './DayPicker.types';

export function DayPicker({ label, day, onPick, isDark, accent, children }: DayPickerProps) {
  const [isUnfolded, setUnfolded] = useState(false);
  const picker = {
    mode: 'date',
    value: noonOf(day),
    onValueChange: (_: unknown, date: Date) => onPick(dayOf(date)),
  } as const;

  function open() {
    Keyboard.dismiss();
    // As a component, Android's dialog would reopen on the old day at every render.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setUnfolded(!isUnfolded);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={day}
        onPress={open}
        style={({ pressed }) => pressed && { opacity: 0.6 }}
      >
        {children}
      </Pressable>
      {isUnfolded && (
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={accent}
        />
      )}
    </View>
  );
}
