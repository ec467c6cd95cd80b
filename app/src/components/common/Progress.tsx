import { View } from 'react-native';
import { ActivityIndicator, ProgressBar } from 'react-native-paper';
import { radius, space } from '../../theme/look';
import { Stack } from '../layout/Stack';
import { Text } from './Text';

export function Waiting({ label = 'Loading' }: { label?: string }) {
  return <ActivityIndicator aria-label={label} style={{ padding: space.xl }} />;
}

const BAR = { height: 6, borderRadius: radius.pill };

/** `share` runs from 0 to 1. Without it the bar only shows that work is going on. */
export function Progress({ label, share }: { label: string; share?: number }) {
  return (
    <Stack gap="sm" style={{ alignSelf: 'stretch' }}>
      <Text variant="detail" tabular>
        {label}
      </Text>
      <View style={BAR}>
        <ProgressBar
          aria-label={label}
          progress={share}
          indeterminate={share === undefined}
          style={BAR}
        />
      </View>
    </Stack>
  );
}
