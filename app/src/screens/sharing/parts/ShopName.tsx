import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { Notice } from '../../../components/common/Notice';
import { useLedger } from '../../../context/ledgers';
import { RenameLedgerDialog } from '../../ledgers/RenameLedgerDialog';

/** Every first ledger has the same name, so staff could not tell the shop's from their own. */
export function ShopName() {
  const ledger = useLedger();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <>
      <Notice
        icon={Store}
        message={`Staff will see it as “${ledger.name}”.`}
        offer={{ label: 'Rename', onPress: () => setRenaming(true) }}
      />
      {isRenaming && <RenameLedgerDialog ledger={ledger} onClose={() => setRenaming(false)} />}
    </>
  );
}
