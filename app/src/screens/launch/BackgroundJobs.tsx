import { useBackupJob } from '../backup/useBackupJob';
import { usePlanJob } from '../paywall/usePlanJob';
import { useRepeatsJob } from '../repeats/useRepeatsJob';
import { useSyncJob } from '../sharing/useSyncJob';
import { useSummaryJob } from '../summary/useSummaryJob';

/** The work that goes on by itself for as long as the books are open. */
export function BackgroundJobs() {
  usePlanJob();
  useSyncJob();
  useRepeatsJob();
  useSummaryJob();
  useBackupJob();
  return null;
}
