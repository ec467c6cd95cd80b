import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Card } from '../../../components/common/Card';
import { Chip, Chips } from '../../../components/common/Chip';
import { space } from '../../../theme/look';

interface Props<Value> {
  icon: LucideIcon;
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  children: ReactNode;
}

/** A card with a choice of what its chart shows beside the title. */
export function ChartCard<Value extends string>(props: Props<Value>) {
  const { icon, title, options, value, onChange, children } = props;
  const choices = (
    <Chips label="Show">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Chips>
  );

  return (
    <Card
      role="group"
      aria-label={title}
      icon={icon}
      title={title}
      action={choices}
      style={{ paddingTop: space.md }}
    >
      {children}
    </Card>
  );
}
