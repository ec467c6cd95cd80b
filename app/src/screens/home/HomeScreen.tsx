import { formatDay } from '@tillnote/core/dayFormat';
import { can } from '@tillnote/core/roles';
import { TabPage } from '../../components/layout/Page';
import { useLedger } from '../../context/ledgers';
import { useRuntime } from '../../context/runtime';
import { useToday } from '../../hooks/useToday';
import { useIsTextLarge } from '../../theme/lettering';
import { BackupHint } from '../backup/BackupHint';
import { SyncNotice } from '../sharing/SyncNotice';
import { SummaryHint } from '../summary/SummaryHint';
import { AddButtons } from './parts/AddButtons';
import { LedgerSwitcher } from './parts/LedgerSwitcher';
import { QuotaHint } from './parts/QuotaHint';
import { RecentRecords } from './parts/RecentRecords';
import { ThisMonth } from './parts/ThisMonth';

export function HomeScreen() {
  const { locale } = useRuntime();
  const ledger = useLedger();
  const today = useToday();
  const dayStyle = useIsTextLarge() ? 'weekdayDate' : 'heading';
  return (
    <TabPage
      title="Home"
      subtitle={formatDay(today, locale, dayStyle)}
      action={<LedgerSwitcher />}
      footer={!ledger.readOnly && <AddButtons />}
    >
      {can(ledger.role, 'seeTotals') && <ThisMonth today={today} />}
      <SyncNotice />
      <BackupHint />
      <SummaryHint />
      <QuotaHint />
      <RecentRecords today={today} />
    </TabPage>
  );
}
