import { READ_ONLY_REASON } from '@tillnote/core/roles';
import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '../../../components/common/Notice';
import { useStored } from '../../../hooks/useStored';
import { findEntry } from '../../../storage/entries';
import type { Entry } from '../../../storage/schema';
import { newsOf } from '../editor.view';
import type { Opening } from '../opening.model';
import type { Editor } from '../useEditor';

export const ReadOnlyNotice = () => <Notice icon={Lock} tone="warn" message={READ_ONLY_REASON} />;

function EntryNews({ original, opening }: { original: Entry; opening: Opening }) {
  const key = ['openEntry', original.ledgerId, original.id];
  const latest = useStored(key, (db) => findEntry(db, original), { gcTime: 0 }).data ?? original;
  const news = newsOf(latest, opening);
  return (
    <>
      {latest.syncState === 'error' && (
        <Notice tone="bad" message={`This entry was not sent. ${latest.syncError ?? ''}`} />
      )}
      {!!news && <Notice tone="warn" message={news} />}
    </>
  );
}

export function EditorNotices({ editor }: { editor: Editor }) {
  const { opening, isLedgerGone, form } = editor;
  const { name, currency, readOnly } = editor.destination.ledger;
  const startedIn = form.foreignCurrency ?? opening.destination.ledger.currency;
  const hasSwitched = currency !== opening.destination.ledger.currency && currency !== startedIn;
  return (
    <>
      {isLedgerGone && (
        <Notice
          tone="bad"
          message={`${name} is no longer on this device, so nothing can be saved to it.`}
        />
      )}
      {readOnly && <ReadOnlyNotice />}
      {hasSwitched && (
        <Notice
          tone="warn"
          message={`${name} is in ${currency}, not ${startedIn}. Nothing is converted, so check the amount.`}
        />
      )}
      {opening.original && <EntryNews original={opening.original} opening={opening} />}
    </>
  );
}
