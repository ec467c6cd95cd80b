import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/common/Icon';
import { Tap, type TapProps } from '../../components/common/Tap';
import { Text } from '../../components/common/Text';
import { Row, Stack } from '../../components/layout/Stack';
import { space } from '../../theme/look';

// The bar never scrolls away, so at the largest text it must leave room for the page.
const MAX_SCALE = 1.4;

export function SideButton({
  icon,
  label,
  ...props
}: TapProps & { icon: LucideIcon; label: string }) {
  return (
    <Tap {...props}>
      <Stack center gap="xs">
        <IconTile round icon={icon} tone={props['aria-checked'] ? 'accent' : 'text'} size={48} />
        <Text variant="tag" tone="muted" maxFontSizeMultiplier={MAX_SCALE}>
          {label}
        </Text>
      </Stack>
    </Tap>
  );
}

interface Props {
  hint: string;
  left: ReactNode;
  right: ReactNode;
  /** The one large button. */
  children: ReactNode;
}

export function CaptureBar({ hint, left, right, children }: Props) {
  return (
    <Stack style={{ paddingBottom: space.md }}>
      <Text size={14} tone="muted" center maxFontSizeMultiplier={MAX_SCALE}>
        {hint}
      </Text>
      <Row gap="none">
        <Stack grow center>
          {left}
        </Stack>
        {children}
        <Stack grow center>
          {right}
        </Stack>
      </Row>
    </Stack>
  );
}
