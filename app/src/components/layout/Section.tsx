import type { ReactNode } from 'react';
import { Button, type Offer } from '../common/Button';
import { Text } from '../common/Text';
import { Row, Stack } from './Stack';

interface Props {
  title: string;
  offer?: Offer | false;
  children: ReactNode;
}

export function Section({ title, offer, children }: Props) {
  return (
    <Stack style={{ marginBottom: 6 }}>
      <Row spread wrap>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {offer && <Button kind="link" {...offer} style={{ marginVertical: -10 }} />}
      </Row>
      {children}
    </Stack>
  );
}
