import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../providers/ServicesContext';
import type { LocalFile } from '../../../services/DocumentExporter';
import { Banner, Button, Screen } from '../../common';

interface Props {
  title: string;
  file: LocalFile;
}

/** Shows file and opens it in the share sheet. Sharing it again is not a reissue. */
export function IssuedPdf({ title, file }: Props): ReactNode {
  const { t } = useTranslation();
  const { views, documentExporter } = useServices();
  const { mutate: sharePdf, isError } = useMutation({
    mutationFn: () => documentExporter.shareFile(file),
  });
  useEffect(() => sharePdf(), [sharePdf]);

  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        <>
          {isError && (
            <Banner tone="error" message={t('receipts.shareFailed')} />
          )}
          <Button
            label={t('receipts.sharePdf')}
            icon={Share}
            onPress={sharePdf}
          />
        </>
      }
    >
      <views.PdfView file={file} label={t('receipts.pdfLabel')} />
    </Screen>
  );
}
