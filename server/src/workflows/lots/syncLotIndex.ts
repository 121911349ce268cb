import { assignChangeNos } from '../../modules/lots/LotChangeFeed';
import type { ServerContext } from '../../ServerContext';

/** Applies the changes of other instances and of operator commands to this instance's index. */
export function syncLotIndex({
  lotChangeFeed,
  lotIndex,
}: ServerContext): Promise<void> {
  return lotChangeFeed.readChanges((row) => lotIndex.applyRow(row));
}

export function numberLotChanges({ store }: ServerContext): Promise<void> {
  return assignChangeNos(store);
}
