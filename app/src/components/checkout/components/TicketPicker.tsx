import { MAX_TICKETS_PER_PAYMENT, sumTicketValues } from '@komadome/core';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { AppText, Button, Dialog, ListRow } from '../../common';
import type { TicketSelection } from '../hooks/useTicketSelection';
import { TicketChecklist } from './TicketChecklist';

/** A row for a ListGroup, for a screen on which the fee is not known yet. It opens the checklist in a dialog. */
export function TicketPicker({
  selection,
}: {
  selection: TicketSelection;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const selectedCount = selection.selectedTickets.length;
  const usableCount = selection.options.filter(
    ({ errorCode }) => !errorCode
  ).length;
  const { valueYen, valueMinutes } = sumTicketValues(selection.selectedTickets);
  const summary = formatter.joinParts(
    t(
      selectedCount === 1 ? 'checkout.tickets.one' : 'checkout.tickets.several',
      { number: selectedCount }
    ),
    valueYen > 0 &&
      formatter.formatTicketValue({ valueYen, valueMinutes: null }),
    valueMinutes > 0 &&
      formatter.formatTicketValue({ valueYen: null, valueMinutes })
  );

  return (
    <>
      <ListRow
        icon={TicketIcon}
        title={selectedCount > 0 ? summary : t('checkout.tickets.none')}
        subtitle={
          selectedCount === 0 && usableCount > 0
            ? t('checkout.tickets.available', { number: usableCount })
            : t('checkout.tickets.limit', { limit: MAX_TICKETS_PER_PAYMENT })
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('checkout.tickets.heading', {
            selected: selectedCount,
            limit: MAX_TICKETS_PER_PAYMENT,
          })}
          onClose={closeDialog}
          hasListContent
          footer={
            <>
              <AppText variant="small" color="textSecondary">
                {t('checkout.tickets.noChange')}
              </AppText>
              <Button label={t('common.done')} onPress={closeDialog} />
            </>
          }
        >
          <TicketChecklist selection={selection} onLeave={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
