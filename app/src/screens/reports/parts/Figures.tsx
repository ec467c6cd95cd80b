import type { MoneyStyle } from '@tillnote/core/money/format';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo } from 'react';
import { MessageCard } from '../../../components/common/MessageCard';
import { useLedger } from '../../../context/ledgers';
import { useNavigator } from '../../../navigation/routes';
import { HeadlineCards } from '../HeadlineCards';
import type { Report } from '../reports.model';
import { CategoriesCard } from './CategoriesCard';
import { OverTimeCard } from './OverTimeCard';
import { PaymentsCard } from './PaymentsCard';
import { TaxCard } from './TaxCard';

function NothingRecorded() {
  const navigation = useNavigator();
  const { id: ledgerId, readOnly } = useLedger();
  const add = { label: 'Add an entry', onPress: () => navigation.navigate('Editor', { ledgerId }) };
  return (
    <MessageCard
      icon={ChartColumn}
      title="Nothing in this period"
      message="Step to another with the arrows, or record a sale and see it charted here."
      offer={readOnly ? undefined : add}
    />
  );
}

/** Memoised, so that the charts are not drawn again while the next period is being read. */
export const Figures = memo(function Figures(props: { report: Report; money: MoneyStyle }) {
  const { money } = props;
  const { totals, comparison } = props.report;
  return (
    <>
      <HeadlineCards totals={totals} comparison={comparison} money={money} />
      {totals.count === 0 ? (
        <NothingRecorded />
      ) : (
        <>
          <OverTimeCard {...props} />
          <CategoriesCard {...props} />
          <PaymentsCard {...props} />
          <TaxCard totals={totals} money={money} />
        </>
      )}
    </>
  );
});
