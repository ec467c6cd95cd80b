import type { Day, DayRange } from '@tillnote/core/days';
import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Chip, Chips } from '../../../components/common/Chip';
import { DayRangeFields } from '../../../components/forms/DayField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useRuntime } from '../../../context/runtime';
import { customPresets, isSameRange } from '../period.model';

interface Props {
  range: DayRange;
  today: Day;
  onPick(range: DayRange): void;
  onClose(): void;
}

export function CustomPeriodSheet({ range, today, onPick, onClose }: Props) {
  const { locale } = useRuntime();
  const [picked, setPicked] = useState(range);

  function finish() {
    onPick(picked);
    onClose();
  }

  return (
    <Sheet title="Pick the days" onClose={onClose}>
      <Chips label="Common periods">
        {customPresets(today).map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            chosen={isSameRange(preset.range, picked)}
            onPress={() => setPicked(preset.range)}
          />
        ))}
      </Chips>
      <DayRangeFields range={picked} locale={locale} onChange={setPicked} />
      <Button label="Show report" onPress={finish} />
    </Sheet>
  );
}
