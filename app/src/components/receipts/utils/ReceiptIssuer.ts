import {
  applyReceiptExport,
  type Language,
  type Receipt,
} from '@komadome/core';
import type { AppServices } from '../../../services/AppServices';
import type { LocalFile } from '../../../services/DocumentExporter';
import { buildReceiptDocument } from './buildReceiptDocument';
import { renderReceiptHtml } from './renderReceiptHtml';

export interface ExportOptions {
  addressee: string | null;
  language: Language;
}

/** Issues the PDF of one payment, so that no failed attempt turns the first real copy into a reissue. */
export class ReceiptIssuer {
  /** The exportCount of a copy that the server may have recorded, but that the user has not received. */
  private undeliveredExportCount: number | null = null;

  constructor(
    private readonly services: Pick<
      AppServices,
      'apiClient' | 'documentExporter'
    >,
    private readonly paymentId: string
  ) {}

  /** Returns receipt as the next PDF will show it. */
  getNextCopy(receipt: Receipt, addressee: string | null): Receipt {
    return receipt.exportCount === this.undeliveredExportCount
      ? receipt
      : { ...receipt, ...applyReceiptExport(receipt, addressee) };
  }

  /** Creates the PDF before it records the export, and again if the recorded copy differs, as after an export on another device. */
  async issuePdf({ addressee, language }: ExportOptions): Promise<LocalFile> {
    const { apiClient, documentExporter } = this.services;
    const params = { paymentId: this.paymentId };
    const renderCopy = (copy: Receipt): string =>
      renderReceiptHtml(buildReceiptDocument(copy, language));

    const receipt = await apiClient.request('getReceipt', { params });
    const baseName = `${receipt.invoice ? 'receipt' : 'statement'}-${receipt.receiptNo}`;
    const draft = this.getNextCopy(receipt, addressee);
    const draftHtml = renderCopy(draft);
    let file = await documentExporter.createPdf(draftHtml, baseName);

    if (draft.exportCount > receipt.exportCount) {
      this.undeliveredExportCount = draft.exportCount;
      const issuedHtml = renderCopy(
        await apiClient.request('exportReceipt', {
          params,
          body: { addressee },
        })
      );
      if (issuedHtml !== draftHtml) {
        file = await documentExporter.createPdf(issuedHtml, baseName);
      }
    }
    this.undeliveredExportCount = null;
    return file;
  }
}
