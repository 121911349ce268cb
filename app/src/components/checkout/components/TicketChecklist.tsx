import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TicketIcon from 'lucide-react-native/icons/ticket';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { ErrorBanner, ListGroup, ListRow, LoadingState } from '../../common';
import { useIsSubmittingPayment } from '../hooks/usePaymentSubmission';
import type {
  TicketOption,
  TicketSelection,
} from '../hooks/useTicketSelection';

interface Props {
  selection: TicketSelection;
  /** Called before "Add a ticket" opens another screen. */
  onLeave?(): void;
}

export function TicketChecklist({
  selection: { options, isLoading, error, toggleTicket },
  onLeave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isSubmitting = useIsSubmittingPayment();

  function describeOption({ ticket, errorCode }: TicketOption): string {
    if (errorCode) {
      return errorCode === 'ticket_machine_only'
        ? t('checkout.tickets.machineOnly')
        : formatter.formatError(errorCode);
    }
    return formatter.joinParts(
      formatter.localize(ticket.issuerFacility, ticket.issuerFacilityEn),
      t('checkout.tickets.until', {
        date: formatter.formatDate(ticket.validUntil),
      })
    );
  }

  function openAddTicket(): void {
    onLeave?.();
    navigation.navigate('AddTicket');
  }

  if (isLoading || error) {
    return error ? <ErrorBanner error={error} /> : <LoadingState />;
  }
  return (
    <ListGroup>
      {options.map((option) => (
        <ListRow
          key={option.ticket.id}
          icon={option.errorCode ? TicketX : TicketIcon}
          title={formatter.formatTicketValue(option.ticket)}
          subtitle={describeOption(option)}
          selection={{ role: 'checkbox', isChecked: option.isSelected }}
          isDisabled={option.isDisabled || isSubmitting}
          onPress={() => toggleTicket(option.ticket.id)}
        />
      ))}
      <ListRow
        icon={Plus}
        title={t('checkout.tickets.add')}
        titleColor="accent"
        isDisabled={isSubmitting}
        onPress={openAddTicket}
      />
    </ListGroup>
  );
}
