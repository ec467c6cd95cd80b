import { Button } from '../../components/common/Button';
import { Progress } from '../../components/common/Progress';
import { Stack } from '../../components/layout/Stack';
import type { Headway } from '../../services/archive/steps';

export function TaskProgress({ task }: { task: { headway: Headway; cancel(): void } }) {
  return (
    <Stack style={{ alignSelf: 'stretch' }}>
      <Progress {...task.headway} />
      <Button kind="neutral" label="Cancel" onPress={task.cancel} />
    </Stack>
  );
}
