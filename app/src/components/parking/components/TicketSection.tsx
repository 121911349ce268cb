import {
  calculateTicketDiscount,
  formatYen,
  MAX_TICKETS_PER_PAYMENT,
  sumTicketValues,
  type Quote,
} from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { TicketChecklist, type TicketSelection } from '../../checkout';
import { AppText, Section } from '../../common';

interface Props {
  quote: Quote;
  selection: TicketSelection;
}

export function TicketSection({ quote, selection }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { valueMinutes } = sumTicketValues(selection.selectedTickets);
  const timeValue = calculateTicketDiscount(
    [{ valueMinutes, valueYen: null }],
    quote
  );
  const isLimitBlocking = selection.options.some(
    ({ isDisabled, errorCode }) => isDisabled && !errorCode
  );

  return (
    <Section
      title={t('checkout.tickets.heading', {
        selected: selection.selectedTickets.length,
        limit: MAX_TICKETS_PER_PAYMENT,
      })}
    >
      <TicketChecklist selection={selection} />
      {valueMinutes > 0 && (
        <AppText variant="small" color="textSecondary">
          {t('parking.pay.timeTicketValue', {
            minutes: valueMinutes,
            amount: formatYen(timeValue.discountYen + timeValue.forfeitedYen),
          })}
        </AppText>
      )}
      {isLimitBlocking && (
        <AppText variant="small" color="textSecondary">
          {formatter.formatError('too_many_tickets')}
        </AppText>
      )}
    </Section>
  );
}
