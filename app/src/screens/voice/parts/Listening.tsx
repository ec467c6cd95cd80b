import { MAX_RECORDING_SECONDS } from '@tillnote/core/limits';
import { View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { Row, Stack } from '../../../components/layout/Stack';
import { radius } from '../../../theme/look';
import { stylesFor } from '../../../theme/useLook';
import type { Meter } from '../useRecording';
import { clock, isOpening, latestLevels } from '../voice.view';

const BARS = 33;
const BAR = { width: 4, height: 96 };
const WARNING_SECONDS = 5;

export function Listening({ meter }: { meter: Meter }) {
  const { seconds, levels } = meter;
  const styles = useStyles();
  const isNearlyOver = seconds >= MAX_RECORDING_SECONDS - WARNING_SECONDS;
  const title = isNearlyOver ? 'Nearly out of time' : 'Listening';
  return (
    <Stack center gap="section">
      <Text role="heading" aria-level={2} variant="heading" tone={isNearlyOver ? 'warn' : 'text'}>
        {isOpening(meter) ? 'One moment' : title}
      </Text>
      <Row role="img" aria-label="Sound level" gap="xs" style={{ height: BAR.height }}>
        {latestLevels(levels, BARS).map((level, index) => (
          <View key={index} style={[styles.bar, { height: level ** 2 * BAR.height }]} />
        ))}
      </Row>
      <Text role="timer" variant="title" tabular maxFontSizeMultiplier={1.5}>
        {clock(seconds)}
        <Text tone="muted" tabular maxFontSizeMultiplier={1.5}>
          {` / ${clock(MAX_RECORDING_SECONDS)}`}
        </Text>
      </Text>
    </Stack>
  );
}

const useStyles = stylesFor((look) => ({
  bar: {
    width: BAR.width,
    minHeight: BAR.width,
    borderRadius: radius.pill,
    backgroundColor: look.accentFill,
  },
}));
