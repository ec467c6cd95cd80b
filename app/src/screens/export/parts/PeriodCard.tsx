import { formatDayRange } from '@tillnote/core/dayFormat';
import type { Day } from '@tillnote/core/days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { Card } from '../../../components/common/Card';
import { Chip, Chips } from '../../../components/common/Chip';
import { Text } from '../../../components/common/Text';
import { DayRangeFields } from '../../../components/forms/DayField';
import { useRuntime } from '../../../context/runtime';
import { PRESET_NAMES, rangeOf, type ExportPeriod } from '../export.model';

interface Props {
  period: ExportPeriod;
  today: Day;
  onChange(period: ExportPeriod): void;
}

export function PeriodCard({ period, today, onChange }: Props) {
  const { locale } = useRuntime();
  const isCustom = typeof period !== 'string';
  const isAllTime = period === 'All time';
  const range = rangeOf(isAllTime ? 'This month' : period, today);
  return (
    <Card title="Period" icon={CalendarRange}>
      <Chips label="Period">
        {PRESET_NAMES.map((name) => (
          <Chip key={name} label={name} chosen={period === name} onPress={() => onChange(name)} />
        ))}
        <Chip label="Custom" chosen={isCustom} onPress={() => onChange(range)} />
      </Chips>
      {isCustom && <DayRangeFields {...{ range, locale, onChange }} />}
      {!isCustom && (
        <Text variant="detail" tone="muted">
          {isAllTime ? 'Every entry in the ledger' : formatDayRange(range, locale)}
        </Text>
      )}
    </Card>
  );
}
