import { formatDay } from '@tillnote/core/dayFormat';
import type { Day, DayRange } from '@tillnote/core/days';
import Calendar from 'lucide-react-native/icons/calendar';
import { View } from 'react-native';
import { DayPicker } from '../../device/DayPicker';
import { useLook } from '../../theme/useLook';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Stack } from '../layout/Stack';
import { Field, useInputStyles, type FieldWording } from './Field';

interface Props extends FieldWording {
  day: Day;
  locale: string;
  onPick(day: Day): void;
}

export function DayField({ day, locale, onPick, ...wording }: Props) {
  const styles = useInputStyles();
  const { isDark, accent } = useLook();
  return (
    <Field {...wording}>
      <DayPicker label={wording.label} {...{ day, onPick, isDark, accent }}>
        <View style={[styles.box, !!wording.error && styles.invalid]}>
          <Text style={{ flex: 1 }}>{formatDay(day, locale, 'weekdayDateYear')}</Text>
          <Icon icon={Calendar} size={18} />
        </View>
      </DayPicker>
    </Field>
  );
}

interface RangeProps {
  range: DayRange;
  locale: string;
  onChange(range: DayRange): void;
}

/** Moving one end past the other takes the other along, so the range is never backwards. */
export function DayRangeFields({ range: { from, to }, locale, onChange }: RangeProps) {
  return (
    <Stack>
      <DayField
        label="From"
        day={from}
        locale={locale}
        onPick={(day) => onChange({ from: day, to: day > to ? day : to })}
      />
      <DayField
        label="To"
        day={to}
        locale={locale}
        onPick={(day) => onChange({ from: day < from ? day : from, to: day })}
      />
    </Stack>
  );
}
