import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Card } from '../../../components/common/Card';
import { Chip, Chips } from '../../../components/common/Chip';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Row, Stack } from '../../../components/layout/Stack';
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
  return (
    <Card role="group" aria-label={title} style={{ paddingTop: space.md }}>
      <Row spread wrap gap="xs">
        <Row gap="sm" style={{ flexShrink: 1 }}>
          <Icon icon={icon} tone="accent" size={18} />
          <Text role="heading" aria-level={2} variant="strong">
            {title}
          </Text>
        </Row>
        <Stack style={{ flexShrink: 1 }}>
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
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
