import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import { Icon } from '../../../components/common/Icon';
import { Tap } from '../../../components/common/Tap';
import { Text } from '../../../components/common/Text';
import { Row, Stack } from '../../../components/layout/Stack';

interface Props {
  title: string;
  detail: string;
  caution?: string;
  amount: string;
  isIncome: boolean;
  ticked: boolean | 'mixed';
  onPress(): void;
}

export function TickRow({ title, detail, caution, amount, isIncome, ticked, onPress }: Props) {
  const icon = ticked === 'mixed' ? SquareMinus : ticked ? SquareCheck : Square;
  return (
    <Tap role="checkbox" aria-checked={ticked} onPress={onPress} style={{ flex: 1 }}>
      <Row>
        <Icon icon={icon} tone={ticked ? 'accent' : 'muted'} size={22} />
        <Stack grow gap="none">
          <Text variant="strong" tone={ticked ? 'text' : 'muted'} numberOfLines={2}>
            {title}
          </Text>
          <Row spread wrap gap="xs">
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
            <Text
              variant="label"
              tone={!ticked ? 'muted' : isIncome ? 'good' : 'text'}
              tabular
              maxFontSizeMultiplier={1.4}
              style={!ticked && { textDecorationLine: 'line-through' }}
            >
              {amount}
            </Text>
          </Row>
          {!!caution && (
            <Text variant="tag" tone="warn">
              {caution}
            </Text>
          )}
        </Stack>
      </Row>
    </Tap>
  );
}
