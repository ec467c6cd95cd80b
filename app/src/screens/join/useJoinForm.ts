import { SHARE_CODE_LENGTH } from '@tillnote/core/codes';
import { nameSchema } from '@tillnote/core/records';
import { useEffect, useEffectEvent, useState } from 'react';
import { useLedger } from '../../context/ledgers';
import { useRuntime } from '../../context/runtime';
import { useStoredValue } from '../../hooks/useStored';
import { useTask } from '../../hooks/useTask';
import { joinLedger, lastDisplayName } from '../../services/sharing/joinLedger';
import { useSyncStatus } from '../sharing/useSyncStatus';

export function useJoinForm(onJoined: () => void) {
  const runtime = useRuntime();
  const lastName = useStoredValue(lastDisplayName);
  const [code, setCode] = useState('');
  const [typedName, setName] = useState<string | null>(null);
  const [wasTried, setTried] = useState(false);
  const [joinedId, setJoinedId] = useState<string | null>(null);
  const name = typedName ?? lastName ?? '';
  const join = useTask(() => joinLedger(runtime, code, name).then(setJoinedId), { inline: true });

  // Home waits for the first page, which brings the categories that a first sale is filed under.
  const link = useSyncStatus(useLedger().id).data?.link;
  const hasJoined = link?.ledgerId === joinedId && (link.head !== null || link.problem !== null);
  const finish = useEffectEvent(onJoined);
  useEffect(() => {
    if (hasJoined) finish();
  }, [hasJoined]);

  const codeFault =
    code.length < SHARE_CODE_LENGTH ? `Enter all ${SHARE_CODE_LENGTH} characters.` : null;
  const nameFault = nameSchema.safeParse(name).error?.issues[0]?.message;

  return {
    code,
    name,
    setName,
    busy: join.busy || joinedId !== null,
    codeError: (wasTried && codeFault) || join.error,
    nameError: wasTried ? nameFault : null,
    typeCode(next: string) {
      setCode(next);
      setTried(false);
      join.clearError();
    },
    submit() {
      setTried(true);
      if (!codeFault && !nameFault) join.run();
    },
  };
}
