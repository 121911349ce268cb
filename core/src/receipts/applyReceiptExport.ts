import type { Receipt } from './schemas';

type ExportState = Pick<Receipt, 'exportCount' | 'addressee'>;

/** Returns the state after one more export. Only the first export sets the addressee. */
export function applyReceiptExport(
  receipt: ExportState,
  addressee: string | null
): ExportState {
  return {
    exportCount: receipt.exportCount + 1,
    addressee: receipt.exportCount === 0 ? addressee : receipt.addressee,
  };
}
