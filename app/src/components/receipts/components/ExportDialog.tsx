import { LANGUAGES } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../../locales/languageNames';
import {
  Banner,
  Button,
  Dialog,
  FormField,
  Section,
  SegmentedControl,
} from '../../common';
import type { ReceiptExport } from '../hooks/useReceiptExport';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

interface Props {
  receiptExport: ReceiptExport;
}

export function ExportDialog({ receiptExport }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('receipts.exportPdf')}
      onClose={() => receiptExport.setIsDialogOpen(false)}
      footer={
        <Button
          label={t('receipts.form.submit')}
          needsConnection
          onPress={receiptExport.submitExport}
        />
      }
    >
      {receiptExport.canSetAddressee && (
        <FormField
          control={receiptExport.control}
          name="addressee"
          label={t('receipts.form.addressee')}
          placeholder={t('receipts.form.addresseePlaceholder')}
          hint={t('receipts.form.addresseeHint')}
          textContentType="organizationName"
          returnKeyType="done"
        />
      )}
      {receiptExport.nextCopy.exportCount > 1 && (
        <Banner message={t('receipts.form.reissue')} />
      )}
      <Section title={t('receipts.form.language')}>
        <SegmentedControl
          isOnPanel
          label={t('receipts.form.language')}
          options={LANGUAGE_OPTIONS}
          value={receiptExport.language}
          onChange={receiptExport.setLanguage}
        />
      </Section>
    </Dialog>
  );
}
