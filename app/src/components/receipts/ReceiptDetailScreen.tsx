import type { Receipt } from '@komadome/core';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../types/navigation';
import {
  Button,
  DiscardGuard,
  ErrorState,
  LoadingState,
  Screen,
} from '../common';
import { ExportDialog } from './components/ExportDialog';
import { ExportErrorBanner } from './components/ExportErrorBanner';
import { IssuedPdf } from './components/IssuedPdf';
import { ReceiptPaper } from './components/ReceiptPaper';
import { useReceiptExport } from './hooks/useReceiptExport';
import { buildReceiptDocument } from './utils/buildReceiptDocument';

interface Props {
  receipt: Receipt;
  shouldExport: boolean;
}

function LoadedReceipt({ receipt, shouldExport }: Props): ReactNode {
  const { t } = useTranslation();
  const receiptExport = useReceiptExport(receipt, shouldExport);
  const { nextCopy, language, file, canSetAddressee, isExporting } =
    receiptExport;
  const title = t(
    `receipts.document.${receipt.invoice ? 'receipt' : 'statement'}`
  );

  if (file) {
    return <IssuedPdf title={title} file={file} />;
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <ExportErrorBanner
            error={receiptExport.exportError}
            deviceFailureMessage={t('receipts.pdfFailed')}
          />
          <Button
            label={t('receipts.exportPdf')}
            icon={FileDown}
            needsConnection
            isLoading={isExporting}
            onPress={() => receiptExport.setIsDialogOpen(true)}
          />
        </>
      }
    >
      <ReceiptPaper document={buildReceiptDocument(nextCopy, language)} />
      {receiptExport.isDialogOpen && (
        <ExportDialog receiptExport={receiptExport} />
      )}
      <DiscardGuard
        hasUnsavedInput={
          canSetAddressee && nextCopy.addressee !== null && !isExporting
        }
      />
    </Screen>
  );
}

export function ReceiptDetailScreen({
  route: {
    params: { paymentId, shouldExport = false },
  },
}: ScreenProps<'ReceiptDetail'>): ReactNode {
  const { t } = useTranslation();
  const {
    data: receipt,
    error,
    refetch,
  } = useApiQuery('getReceipt', { params: { paymentId } });
  return receipt ? (
    <LoadedReceipt
      key={paymentId}
      receipt={receipt}
      shouldExport={shouldExport}
    />
  ) : (
    <Screen title={t('receipts.document.receipt')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
