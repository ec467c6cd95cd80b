import { formatDay } from '@tillnote/core/dayFormat';
import { ALL_TIME, type Day } from '@tillnote/core/days';
import { formatSignedMoney } from '@tillnote/core/money/format';
import { signedAmount } from '@tillnote/core/records';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { Button } from '../../components/common/Button';
import { RowsCard } from '../../components/common/Card';
import { IconTile } from '../../components/common/Icon';
import { Loaded } from '../../components/common/Loaded';
import { MessageCard } from '../../components/common/MessageCard';
import { Page } from '../../components/layout/Page';
import { useLedger } from '../../context/ledgers';
import { useMoney } from '../../hooks/useMoney';
import { useStored } from '../../hooks/useStored';
import { useToday } from '../../hooks/useToday';
import { useNavigator } from '../../navigation/routes';
import { listRules } from '../../services/repeats/repeats';
import { nextDay, runsOn } from '../../services/repeats/schedule';
import { readCategoryBook } from '../../storage/categoryBook';
import type { Reader } from '../../storage/database';
import { categoryIcon } from '../shared/categoryIcon';
import { FigureRow } from '../shared/FigureRow';
import { describeRhythm } from './repeats.view';

/** The one due soonest comes first, and those that have ended last. */
async function readRules(db: Reader, ledgerId: string, today: Day) {
  const book = await readCategoryBook(db, ledgerId);
  return (await listRules(db, ledgerId))
    .map((rule) => {
      const next = nextDay(rule, today);
      return { rule, category: book.of(rule), next: runsOn(rule, next) ? next : null };
    })
    .sort((a, b) => (a.next ?? ALL_TIME.to).localeCompare(b.next ?? ALL_TIME.to));
}

export function RepeatsScreen() {
  const navigation = useNavigator();
  const ledger = useLedger();
  const money = useMoney(ledger);
  const today = useToday();
  const query = useStored(['rules', ledger.id, today], (db) => readRules(db, ledger.id, today));
  return (
    <Page
      title="Repeating entries"
      subtitle={ledger.name}
      footer={
        <Button
          icon={Plus}
          label="Add repeating entry"
          onPress={() => navigation.navigate('RepeatEditor')}
        />
      }
    >
      <Loaded query={query}>
        {(rules) =>
          rules.length === 0 ? (
            <MessageCard
              icon={Repeat}
              title="Nothing repeats yet"
              message="Set up rent or wages once, and they are added for you every week or month."
            />
          ) : (
            <RowsCard>
              {rules.map(({ rule, category, next }) => (
                <FigureRow
                  key={rule.id}
                  inList
                  mark={
                    <IconTile
                      icon={categoryIcon(category)}
                      tone={rule.type === 'income' ? 'good' : 'accent'}
                    />
                  }
                  label={rule.note || category.name}
                  detail={`${describeRhythm(rule)} · ${next ? `Next ${formatDay(next, money.locale)}` : 'Ended'}`}
                  figure={formatSignedMoney(signedAmount(rule), money)}
                  tone={rule.type === 'income' ? 'good' : 'text'}
                  onPress={() => navigation.navigate('RepeatEditor', { ruleId: rule.id })}
                />
              ))}
            </RowsCard>
          )
        }
      </Loaded>
    </Page>
  );
}
