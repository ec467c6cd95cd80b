import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { RowsCard } from '../../../components/common/Card';
import { SwitchRow } from '../../../components/common/MenuRow';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { Stack } from '../../../components/layout/Stack';
import { Dialog } from '../../../components/overlays/Dialog';
import { toast } from '../../../components/overlays/toast';
import { useRuntime } from '../../../context/runtime';
import { useTask } from '../../../hooks/useTask';
import { turnOffBackup } from '../../../services/backup/cloud/enrolment';

export function TurnOffDialog({ onClose }: { onClose(): void }) {
  const runtime = useRuntime();
  const [deleteCopies, setDeleteCopies] = useState(false);
  const turnOff = useTask(
    async () => {
      await turnOffBackup(runtime, { deleteCopies });
      toast(`Cloud backup is off. Its copies ${deleteCopies ? 'have been deleted' : 'are kept'}.`);
    },
    { inline: true },
  );

  return (
    <Dialog title="Turn off cloud backup?" onClose={onClose}>
      <Text tone="muted">Your books stay on this device. New entries will not be backed up.</Text>
      <RowsCard>
        <SwitchRow
          title="Delete the cloud copies"
          detail="Those from your other devices too. This cannot be undone."
          isOn={deleteCopies}
          onChange={setDeleteCopies}
        />
      </RowsCard>
      {!!turnOff.error && <Notice tone="bad" message={turnOff.error} />}
      <Stack gap="sm">
        <Button
          kind="danger"
          label={deleteCopies ? 'Turn off and delete' : 'Turn off'}
          busy={turnOff.busy}
          onPress={turnOff.run}
        />
        <Button kind="neutral" label="Cancel" onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
