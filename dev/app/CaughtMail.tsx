import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { z } from 'zod';
import { Card } from '../../app/src/components/common/Card';
import { Loaded } from '../../app/src/components/common/Loaded';
import { Text } from '../../app/src/components/common/Text';
import { Stack } from '../../app/src/components/layout/Stack';
import { useRuntime } from '../../app/src/context/runtime';

const mailsSchema = z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() }));
const SHOWN = 5;

export function CaughtMail() {
  const { api } = useRuntime();
  const query = useQuery({
    queryKey: ['caughtMail'],
    queryFn: () => api.call('GET /dev/mail', mailsSchema),
    refetchInterval: 2000,
  });
  return (
    <Card icon={Mail} title="Caught mail">
      <Text variant="detail" tone="muted">
        Sign-in codes land here, in the terminal and at {api.baseUrl}/dev/mail. No mail leaves this
        computer.
      </Text>
      <Loaded query={query}>
        {(mails) =>
          mails.slice(0, SHOWN).map(({ to, subject, text }, index) => (
            <Stack key={index} gap="xs">
              <Text variant="label">
                {to}: {subject}
              </Text>
              <Text variant="detail" selectable>
                {text.trim()}
              </Text>
            </Stack>
          ))
        }
      </Loaded>
    </Card>
  );
}
