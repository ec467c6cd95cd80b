import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { RowsCard } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Stack';
import { space, type Tone } from '../../theme/look';
import { COMPARISON } from './paywall.view';

function Cell({ value, tone }: { value: string | boolean; tone: Tone }) {
  return (
    <View role="cell" style={{ width: 52, alignItems: 'center' }}>
      {typeof value === 'string' ? (
        <Text variant="strong" tone={tone} tabular maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
      ) : (
        <View accessible role="img" aria-label={value ? 'Included' : 'Not included'}>
          <Icon icon={value ? Check : Minus} tone={tone} size={18} />
        </View>
      )}
    </View>
  );
}

export function PlanComparison() {
  return (
    <View role="table" aria-label="Free and Pro compared">
      <RowsCard>
        {[['What you get', 'Free', 'Pro'] as const, ...COMPARISON].map(
          ([feature, free, pro], index) => (
            <Row
              key={feature}
              role="row"
              gap="xs"
              style={{ padding: space.md, paddingLeft: space.lg }}
            >
              <Text role="rowheader" variant={index === 0 ? 'strong' : 'body'} style={{ flex: 1 }}>
                {feature}
              </Text>
              <Cell value={free} tone="muted" />
              <Cell value={pro} tone="accent" />
            </Row>
          ),
        )}
      </RowsCard>
    </View>
  );
}
