import { MAX_PULL_SPAN } from '@tillnote/core/wire/sync';
import type { Remote } from '../../backend/sharing/sharingApi';
import { getChanges, postChanges } from '../../backend/sync/syncApi';
import { storePage } from '../../storage/sync/incoming';
import { linkedOrRefuse } from '../../storage/sync/links';
import { settlePush } from '../../storage/sync/settle';
import { nextCopies, nextEdits } from '../../storage/sync/unsent';
import { clearUnusedPhotos } from '../books/photoFiles';
import type { Runtime } from '../runtime';

const FIRST_SPAN = 1000;
const MIN_SPAN = 250;
/** A save waits for the page that is being written, so pages are sized to take about this long. */
const PAGE_MS = 300;

/** Sends one page, and tells whether there was one. */
async function push(runtime: Runtime, remote: Remote, ledgerId: string, what: 'edits' | 'all') {
  const { link, changes } = await runtime.database.read(async (db) => {
    const linked = await linkedOrRefuse(db, ledgerId);
    if (linked.ledger.readOnly) return { ...linked, changes: [] };
    const edits = await nextEdits(db, ledgerId);
    const takesCopies = what === 'all' && edits.length === 0 && !linked.link.isStopping;
    return { ...linked, changes: takesCopies ? await nextCopies(db, linked) : edits };
  });
  if (changes.length === 0) return false;

  const reply = await postChanges(remote, {
    changes: changes.map(({ position, ...change }) => change),
    cursor: link.cursor,
    mark: link.mark ?? undefined,
    deviceNow: runtime.clock.now(),
  });
  await runtime.database.write((tx) => settlePush(tx, link, changes, reply));
  return true;
}

function nextSpan(span: number, tookMs: number): number {
  const fitting = Math.round((span * PAGE_MS) / Math.max(tookMs, 1));
  return Math.max(MIN_SPAN, Math.min(fitting, span * 4, MAX_PULL_SPAN));
}

async function pull(runtime: Runtime, remote: Remote, ledgerId: string): Promise<void> {
  const { ledger, link } = await runtime.database.read((db) => linkedOrRefuse(db, ledgerId));
  let { role } = ledger;
  let span = FIRST_SPAN;
  const fetchPage = async (cursor: number, mark?: string, asked = span) => ({
    asked,
    page: await getChanges(remote, { cursor, mark, span: asked }),
  });

  let coming: ReturnType<typeof fetchPage> | null = fetchPage(link.cursor, link.mark ?? undefined);
  while (coming) {
    const startedAt = runtime.clock.now();
    const { asked, page }: Awaited<ReturnType<typeof fetchPage>> = await coming;
    // The next page travels while this one is written. Its failure is met when it is awaited.
    coming = page.cursor < page.head ? fetchPage(page.cursor, page.mark) : null;
    coming?.catch(() => undefined);

    const cursor = await runtime.database.write(async (tx) =>
      storePage(tx, await linkedOrRefuse(tx, ledgerId), page),
    );
    span = nextSpan(asked, runtime.clock.now() - startedAt);
    if (page.role !== role) await clearUnusedPhotos(runtime);
    role = page.role;
    if (cursor !== page.cursor) coming = fetchPage(cursor, page.mark);
  }
}

/** Edits go first, for the owner to see at once. Copies go last: a pull may show them needless. */
export async function exchange(runtime: Runtime, remote: Remote, ledgerId: string): Promise<void> {
  await push(runtime, remote, ledgerId, 'edits');
  do await pull(runtime, remote, ledgerId);
  while (await push(runtime, remote, ledgerId, 'all'));
}
