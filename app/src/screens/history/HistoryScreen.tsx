import { keepPreviousData } from '@tanstack/react-query';
import { can } from '@tillnote/core/roles';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { RowsCard } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { MessageCard } from '../../components/common/MessageCard';
import { Page } from '../../components/layout/Page';
import { useLedgers } from '../../context/ledgers';
import { useRuntime } from '../../context/runtime';
import { useStored } from '../../hooks/useStored';
import { useNavigator, type ScreenProps } from '../../navigation/routes';
import { readSteps, type HistoryQuery } from './history.model';
import type { Step } from './history.view';
import { StepRow } from './parts/StepRow';

const PAGE = 30;

function Steps({ ledger, entryId }: Pick<HistoryQuery, 'ledger' | 'entryId'>) {
  const { locale } = useRuntime();
  const navigation = useNavigator();
  const [limit, setLimit] = useState(PAGE);
  const history = useStored(
    ['history', ledger, entryId, limit],
    (db) => readSteps(db, { ledger, entryId, limit, locale }),
    { placeholderData: keepPreviousData },
  );
  const openVersions = (step: Step) => () =>
    navigation.push('History', { ledgerId: ledger.id, entryId: step.entryId });

  return (
    <Loaded query={history}>
      {({ steps, hasMore }) => (
        <>
          {steps.length > 0 && (
            <RowsCard>
              {steps.map((step) => (
                <StepRow
                  key={step.id}
                  step={step}
                  onPress={entryId ? undefined : openVersions(step)}
                />
              ))}
            </RowsCard>
          )}
          {hasMore && (
            <Button kind="soft" label="Show earlier" onPress={() => setLimit(limit * 2)} />
          )}
          {steps.length === 0 && !hasMore && (
            <MessageCard
              icon={Clock}
              title="Nothing has been changed"
              message="When anyone edits or deletes an entry in a shared ledger, it shows here with what it was before."
            />
          )}
        </>
      )}
    </Loaded>
  );
}

export function HistoryScreen({ route: { params } }: ScreenProps<'History'>) {
  const ledger = useLedgers().find(({ id }) => id === params.ledgerId);
  return (
    <Page title={params.entryId ? 'History' : 'Who changed what'} subtitle={ledger?.name}>
      {ledger && can(ledger.role, 'seeHistory') ? (
        <Steps ledger={ledger} entryId={params.entryId} />
      ) : (
        <MessageCard icon={Lock} title="This history is not on this device" />
      )}
    </Page>
  );
}
