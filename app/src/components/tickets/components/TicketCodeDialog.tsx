import { formatCodeGroups, formatQrPayload, type Ticket } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCodeDisplay } from '../../../hooks/useCodeDisplay';
import { useFormatter } from '../../../hooks/useFormatter';
import { AppText, Dialog, QrCodeImage } from '../../common';

/** The content width of a dialog on a 320 pt screen. */
const CODE_SIZE = 248;

interface Props {
  ticket: Ticket;
  onClose(): void;
}

export function TicketCodeDialog({ ticket, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { ticketCode } = ticket;
  useCodeDisplay(true);

  return (
    <Dialog title={formatter.formatTicketValue(ticket)} onClose={onClose}>
      <QrCodeImage
        payload={formatQrPayload({ kind: 'ticket', ticketCode })}
        size={CODE_SIZE}
        label={t('tickets.code.label')}
      />
      <AppText
        variant="button"
        isCentered
        selectable
        maxFontSizeMultiplier={1.2}
      >
        {formatCodeGroups(ticketCode, '-')}
      </AppText>
      <AppText variant="small" color="textSecondary" isCentered>
        {t(ticket.appUsable ? 'tickets.code.appHint' : 'tickets.code.hint')}
      </AppText>
    </Dialog>
  );
}
