import type { LucideIcon } from 'lucide-react-native';
import { space, type Tone } from '../../theme/look';
import { Stack } from '../layout/Stack';
import { IconTile } from './Icon';
import { Text } from './Text';

export interface IntroProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
}

/** A round icon over a title and a line, centred. */
export function Intro({ icon, title, message, tone }: IntroProps) {
  return (
    <Stack center style={{ alignSelf: 'stretch', paddingVertical: space.sm }}>
      <IconTile icon={icon} tone={tone} size={54} round />
      <Stack gap="xs" role={tone === 'bad' ? 'alert' : undefined} style={{ alignSelf: 'stretch' }}>
        <Text role="heading" aria-level={2} variant="heading" center>
          {title}
        </Text>
        {!!message && (
          <Text size={14} tone="muted" center>
            {message}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
