import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { RowsCard } from '../../../components/common/Card';
import { MenuRow } from '../../../components/common/MenuRow';
import { MessageCard } from '../../../components/common/MessageCard';
import { useLedger } from '../../../context/ledgers';
import { useNavigator } from '../../../navigation/routes';

export function NoRecords() {
  const navigation = useNavigator();
  const { shared } = useLedger();
  return (
    <>
      <MessageCard
        icon={NotebookPen}
        title="No records yet"
        message="Say a sale, photograph a receipt or type it with the buttons below."
      />
      {!shared && (
        <RowsCard>
          <MenuRow
            icon={UserPlus}
            title="Join a shop"
            detail="Work here? Enter the owner's code"
            onPress={() => navigation.navigate('Join')}
          />
          <MenuRow
            icon={RotateCcw}
            title="Restore a backup"
            detail="Bring your books from another phone"
            onPress={() => navigation.navigate('Restore')}
          />
        </RowsCard>
      )}
    </>
  );
}
