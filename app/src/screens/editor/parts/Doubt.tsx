import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Row, Stack } from '../../../components/layout/Stack';
import { radius, rim, space } from '../../../theme/look';
import { stylesFor } from '../../../theme/useLook';

/** Rings a field that deserves a second look, for as long as there is a message. */
export function Doubt({ message, children }: { message: string | null; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack gap="xs" collapsable={false} style={!!message && styles.ring}>
      {children}
      {!!message && (
        <Row gap="sm" role="status">
          <Icon icon={TriangleAlert} tone="warn" size={15} />
          <Text variant="detail" tone="warn">
            {message}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = stylesFor((look) => ({
  // It lies in the card's padding, so the field stays put when the ring goes.
  ring: {
    marginHorizontal: -space.sm,
    marginTop: -space.sm,
    padding: space.sm - 1,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: rim(look, 'warn'),
  },
}));
