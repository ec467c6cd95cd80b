import { formatMoment } from '@tillnote/core/dayFormat';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Card, RowsCard } from '../../../components/common/Card';
import { Intro } from '../../../components/common/Intro';
import { SwitchRow } from '../../../components/common/MenuRow';
import { Notice } from '../../../components/common/Notice';
import { useRuntime } from '../../../context/runtime';
import { useNavigator } from '../../../navigation/routes';
import type { Proposal, useBackupSetup } from '../useBackupSetup';
import { RecoveryCode } from './RecoveryCode';

interface Props extends Proposal {
  setup: ReturnType<typeof useBackupSetup>;
}

export function SaveCodeStep({ code, earlierBackupAt, setup }: Props) {
  const { locale } = useRuntime();
  const navigation = useNavigator();
  const [hasSaved, setHasSaved] = useState(false);

  function restoreFirst() {
    setup.abandon();
    navigation.navigate('Restore');
  }

  return (
    <>
      {!!earlierBackupAt && (
        <Notice
          tone="info"
          message={`You have a backup from ${formatMoment(earlierBackupAt, locale)}. It is kept, and opens with its own recovery code, so keep that one too.`}
          offer={{ label: 'Restore it first', onPress: restoreFirst }}
        />
      )}
      <Intro
        icon={KeyRound}
        title="Save your recovery code"
        message="Write it down, or keep it somewhere other than this device. Without it nobody can open your backup, not even Tillnote."
      />
      <Card>
        <RecoveryCode code={code} />
      </Card>
      <RowsCard>
        <SwitchRow title="I have saved this code" isOn={hasSaved} onChange={setHasSaved} />
      </RowsCard>
      <Button
        label="Start backing up"
        disabled={!hasSaved}
        busy={setup.finish.busy}
        onPress={() => setup.finish.run(code)}
      />
      <Button kind="link" label="Not now" onPress={setup.abandon} />
    </>
  );
}
