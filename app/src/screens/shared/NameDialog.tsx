import { MAX_NAME_LENGTH } from '@tillnote/core/limits';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/forms/TextField';
import { Stack } from '../../components/layout/Stack';
import { Dialog } from '../../components/overlays/Dialog';
import { useTask } from '../../hooks/useTask';

interface Props {
  title: string;
  name?: string;
  hint?: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function NameDialog({ title, name = '', hint, onSave, onClose }: Props) {
  const [typed, setTyped] = useState(name);
  const save = useTask(() => onSave(typed).then(onClose), { inline: true });
  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        label="Name"
        hint={hint}
        error={save.error}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => save.run()}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      <Stack gap="sm">
        <Button label="Save" busy={save.busy} onPress={save.run} />
        <Button kind="neutral" label="Cancel" onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
