import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/common/Button';
import { Card, RowsCard } from '../../../components/common/Card';
import { Tag } from '../../../components/common/Chip';
import { MenuRow } from '../../../components/common/MenuRow';
import { Notice } from '../../../components/common/Notice';
import { Progress } from '../../../components/common/Progress';
import { Text } from '../../../components/common/Text';
import { Dialog } from '../../../components/overlays/Dialog';
import { toast } from '../../../components/overlays/toast';
import { useRuntime } from '../../../context/runtime';
import { useNavigator } from '../../../navigation/routes';
import { backupHeadway } from '../../../services/backup/cloud/backUp';
import { describeMissingPhotos } from '../../shared/fileWording';
import { describeLastBackup, OBSTACLES, statusTag, type Obstacle } from '../backup.view';
import { backUpNow } from '../deviceKit';
import type { ActiveBackup } from '../useCloudBackup';
import { CodeForm } from './CodeForm';
import { RecoveryCode } from './RecoveryCode';
import { TurnOffDialog } from './TurnOffDialog';

interface Props extends ActiveBackup {
  onWantNewCode(): void;
}

export function CloudBackupOn({ state, code, obstacle, onWantNewCode }: Props) {
  const runtime = useRuntime();
  const navigation = useNavigator();
  const headway = useStore(backupHeadway(runtime));
  const [dialog, setDialog] = useState<'showCode' | 'enterCode' | 'turnOff' | null>(null);
  const close = () => setDialog(null);
  const { last, failure } = state;

  const remedies: Record<Obstacle, () => void> = {
    signedOut: () => navigation.navigate('SignIn', { reason: 'again' }),
    lostCode: () => setDialog('enterCode'),
    lapsed: () => navigation.navigate('Paywall', { reason: 'backup' }),
  };

  async function run() {
    close();
    if (await backUpNow(runtime)) toast('Backed up');
  }

  return (
    <>
      {obstacle && (
        <Notice
          tone="warn"
          message={OBSTACLES[obstacle].message}
          offer={{ label: OBSTACLES[obstacle].remedy, onPress: remedies[obstacle] }}
        />
      )}
      {failure && !obstacle && !headway && (
        <Notice
          tone="bad"
          message={`${failure.reason} Your books are safe on this device, and Tillnote keeps trying.`}
        />
      )}
      {!!last?.missingPhotoCount && (
        <Notice tone="warn" message={describeMissingPhotos(last.missingPhotoCount)} />
      )}
      <RowsCard>
        <MenuRow icon={CloudCheck} {...describeLastBackup(last, runtime.locale)}>
          <Tag {...statusTag(state, obstacle)} />
        </MenuRow>
        {!!code && (
          <MenuRow
            icon={KeyRound}
            title="Show recovery code"
            onPress={() => setDialog('showCode')}
          />
        )}
        <MenuRow
          icon={CloudOff}
          title="Turn off cloud backup"
          onPress={() => setDialog('turnOff')}
        />
      </RowsCard>
      {headway && !obstacle && (
        <Card>
          <Progress {...headway} />
        </Card>
      )}
      {!headway && !obstacle && <Button icon={CloudUpload} label="Back up now" onPress={run} />}

      {dialog === 'showCode' && !!code && (
        <Dialog title="Your recovery code" onClose={close}>
          <Text tone="muted">On a new device, you need this and your email to restore.</Text>
          <RecoveryCode code={code} />
          <Button kind="neutral" label="Done" onPress={close} />
        </Dialog>
      )}
      {dialog === 'enterCode' && (
        <Dialog title="Enter your recovery code" onClose={close}>
          <CodeForm keyIds={[state.keyId]} onFit={run} />
          <Button kind="soft" label="Start with a new code" onPress={onWantNewCode} />
          <Button kind="neutral" label="Cancel" onPress={close} />
        </Dialog>
      )}
      {dialog === 'turnOff' && <TurnOffDialog onClose={close} />}
    </>
  );
}
