import { DAY, HOUR } from '../durations';

interface Dated {
  seriesId: string;
  createdAt: number;
}

/** A series keeps the last snapshot of each of its latest so many spans that have one. */
const TIERS = [
  { spanMs: 1, spans: 3 },
  { spanMs: HOUR, spans: 4 },
  { spanMs: DAY, spans: 7 },
  { spanMs: 30 * DAY, spans: 6 },
];

/** A series that has had no snapshot for this long keeps only its last, for good. */
const ENDED_AFTER_MS = 180 * DAY;

function keptOf<Snapshot extends Dated>(newestFirst: Snapshot[], now: number): Snapshot[] {
  const hasEnded = newestFirst.every(({ createdAt }) => createdAt < now - ENDED_AFTER_MS);
  if (hasEnded) return newestFirst.slice(0, 1);
  return TIERS.flatMap(({ spanMs, spans }) => {
    const spanNumbers = newestFirst.map(({ createdAt }) => Math.floor(createdAt / spanMs));
    return newestFirst.filter((_, at) => spanNumbers[at] !== spanNumbers[at - 1]).slice(0, spans);
  });
}

export function outdatedSnapshots<Snapshot extends Dated>(newestFirst: Snapshot[], now: number) {
  return [...new Set(newestFirst.map(({ seriesId }) => seriesId))].flatMap((seriesId) => {
    const series = newestFirst.filter((snapshot) => snapshot.seriesId === seriesId);
    const kept = keptOf(series, now);
    return series.filter((snapshot) => !kept.includes(snapshot));
  });
}
