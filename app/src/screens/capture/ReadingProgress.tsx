import { Bar } from 'react-native-progress';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Stack';
import { isPhone } from '../../device/host';
import { useLook } from '../../theme/useLook';

export function ReadingProgress({ label, onCancel }: { label: string; onCancel(): void }) {
  const look = useLook();
  return (
    <Card>
      <Row spread wrap>
        <Text role="status" variant="strong">
          {label}
        </Text>
        <Button kind="neutral" label="Cancel" onPress={onCancel} />
      </Row>
      <Bar
        indeterminate
        role="progressbar"
        aria-label={label}
        width={null}
        borderWidth={0}
        color={look.accentFill}
        unfilledColor={look.raised}
        useNativeDriver={isPhone}
      />
    </Card>
  );
}
