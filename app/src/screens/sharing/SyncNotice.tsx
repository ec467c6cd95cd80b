import { useLedger } from '../../context/ledgers';
import { useStoredValue } from '../../hooks/useStored';
import { sharingNews } from '../../storage/sync/news';
import { NewsNotice } from './parts/NewsNotice';
import { SyncLineNotice } from './parts/SyncLineNotice';
import { useSyncStatus } from './useSyncStatus';

/** Home's line about sharing. It is absent while all is well. */
export function SyncNotice() {
  const { id } = useLedger();
  const status = useSyncStatus(id).data;
  const allNews = useStoredValue(sharingNews);
  return (
    <>
      {allNews?.map((news) => (
        <NewsNotice key={news.id} news={news} />
      ))}
      {status && <SyncLineNotice key={id} status={status} />}
    </>
  );
}
