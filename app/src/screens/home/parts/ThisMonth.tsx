import type { Day } from '@tillnote/core/days';
import { can } from '@tillnote/core/roles';
import { Loaded } from '../../../components/common/Loaded';
import { Section } from '../../../components/layout/Section';
import { useLedger } from '../../../context/ledgers';
import { useMoney } from '../../../hooks/useMoney';
import { useStored } from '../../../hooks/useStored';
import { useNavigator } from '../../../navigation/routes';
import { TotalCards } from '../../shared/TotalCards';
import { readMonth } from '../home.model';

export function ThisMonth({ today }: { today: Day }) {
  const navigation = useNavigator();
  const ledger = useLedger();
  const money = useMoney(ledger);
  const month = useStored(['month', ledger.id, today], (db) => readMonth(db, ledger.id, today));
  const mayClose = can(ledger.role, 'closeDay') && !ledger.readOnly && !!month.data?.totals.count;
  return (
    <Section
      title="This month"
      offer={mayClose && { label: 'Close the day', onPress: () => navigation.navigate('CloseDay') }}
    >
      <Loaded query={month}>{(figures) => <TotalCards {...figures} money={money} />}</Loaded>
    </Section>
  );
}
