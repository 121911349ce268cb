import type { Store, Tables } from '../../database/Store';
import type { LotRow } from '../../database/tables';

/** Each page is processed in one turn of the event loop. */
const PAGE_SIZE = 500;
const COUNTER_ID = 'lots';
const PAGE_OPTIONS = {
  orderBy: ['changeNo', 'id'],
  limit: PAGE_SIZE,
} as const;

/**
 * Reads the lots that any process has changed.
 *
 * A timestamp or sequence value that a writer takes is not in commit order, so a cursor over it would
 * skip a transaction that commits late. Instead, a writer sets changeNo to null, and assignChangeNos
 * numbers the row after the commit.
 */
export class LotChangeFeed {
  private cursor: [changeNo: number | null, id: string] = [0, ''];

  constructor(private readonly tables: Tables) {}

  /** Passes each lot that changed since the previous call to onRow, at least once. The first call passes every lot. */
  async readChanges(onRow: (row: LotRow) => void): Promise<void> {
    // Unnumbered rows come first, so that a row that is numbered meanwhile is in the second pass.
    let rows: LotRow[] = [];
    do {
      rows = await this.tables.lots.findMany(
        { changeNo: null, id: { gt: rows.at(-1)?.id ?? '' } },
        PAGE_OPTIONS
      );
      rows.forEach(onRow);
    } while (rows.length === PAGE_SIZE);
    do {
      rows = await this.tables.lots.findMany(
        { changeNo: { ne: null } },
        { ...PAGE_OPTIONS, startAfter: this.cursor }
      );
      for (const row of rows) {
        onRow(row);
        this.cursor = [row.changeNo, row.id];
      }
    } while (rows.length === PAGE_SIZE);
  }
}

/** Returns the number of lots that got the next changeNo. The counter's lock makes the numbers commit in order. */
function assignNextChangeNo(store: Store): Promise<number> {
  return store.runTransaction(async ({ changeCounters, lots }) => {
    const counter = await changeCounters.findOne(
      { id: COUNTER_ID },
      { lock: 'skipLocked' }
    );
    if (!counter) {
      return 0;
    }
    const rows = await lots.findMany(
      { changeNo: null },
      { ...PAGE_OPTIONS, lock: 'skipLocked' }
    );
    const changeNo = counter.changeNo + 1;
    await changeCounters.update({ id: COUNTER_ID }, { changeNo });
    return lots.update({ id: { in: rows.map((row) => row.id) } }, { changeNo });
  });
}

/** Numbers the committed changes, after which each LotChangeFeed stops reading them. */
export async function assignChangeNos(store: Store): Promise<void> {
  if (!(await store.lots.findOne({ changeNo: null }, PAGE_OPTIONS))) {
    return;
  }
  await store.changeCounters.insertIfAbsent({ id: COUNTER_ID, changeNo: 0 });
  let lotCount: number;
  do {
    lotCount = await assignNextChangeNo(store);
  } while (lotCount === PAGE_SIZE);
}
