import { zodResolver } from '@hookform/resolvers/zod';
import {
  receiptExportSchema,
  type Language,
  type Receipt,
} from '@komadome/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useInvalidateRoutes } from '../../../hooks/useApiQuery';
import { useBackGuard } from '../../../hooks/useBackGuard';
import { useLanguage } from '../../../providers/LanguageProvider';
import { useServices } from '../../../providers/ServicesContext';
import type { LocalFile } from '../../../services/DocumentExporter';
import { ReceiptIssuer, type ExportOptions } from '../utils/ReceiptIssuer';

export interface ReceiptExport {
  /** The receipt as the next PDF will show it, with the typed addressee. */
  nextCopy: Receipt;
  canSetAddressee: boolean;
  control: Control<z.input<typeof receiptExportSchema>>;
  language: Language;
  setLanguage(language: Language): void;
  isDialogOpen: boolean;
  setIsDialogOpen(isOpen: boolean): void;
  submitExport(): void;
  isExporting: boolean;
  exportError: Error | null;
  /** Set once the PDF has been issued. */
  file: LocalFile | undefined;
}

export function useReceiptExport(
  receipt: Receipt,
  isDialogInitiallyOpen: boolean
): ReceiptExport {
  const services = useServices();
  const invalidateRoutes = useInvalidateRoutes();
  const [issuer] = useState(
    () => new ReceiptIssuer(services, receipt.paymentId)
  );
  const [language, setLanguage] = useState(useLanguage().language);
  const [isDialogOpen, setIsDialogOpen] = useState(isDialogInitiallyOpen);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(receiptExportSchema),
    defaultValues: { addressee: '' },
  });
  const typedAddressee = useWatch({ control, name: 'addressee' });
  const { mutate, isPending, error, data } = useMutation({
    mutationFn: (options: ExportOptions) => issuer.issuePdf(options),
    onSettled: () => invalidateRoutes('getReceipt'),
  });

  // Leaving would record an export whose PDF the user never receives.
  useBackGuard(isPending);

  const submitExport = handleSubmit(({ addressee = null }) => {
    // The dialog closes first, because iOS dismisses a share sheet together with the modal that presented it.
    setIsDialogOpen(false);
    mutate({ addressee, language });
  });

  return {
    nextCopy: issuer.getNextCopy(receipt, typedAddressee?.trim() || null),
    canSetAddressee: receipt.exportCount === 0,
    control,
    language,
    setLanguage,
    isDialogOpen,
    setIsDialogOpen,
    submitExport,
    isExporting: isPending,
    exportError: error,
    file: data,
  };
}
