import { zodResolver } from '@hookform/resolvers/zod';
import { formatCodeGroups, parseQrPayload, ROUTES } from '@komadome/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { isRefusal } from '../../../services/RequestError';
import type { ScreenName } from '../../../types/navigation';

/** The screens that show an added ticket. From any other, the user continues to Tickets. */
const TICKET_LISTING_SCREENS: (string | undefined)[] = [
  'Tickets',
  'PayParking',
  'MachinePayment',
] satisfies ScreenName[];

interface TicketForm {
  control: Control<{ ticketCode: string }>;
  isPending: boolean;
  hasUnsavedInput: boolean;
  /** An error that the code did not cause. */
  error: Error | null;
  /** true when the last scanned code was not a ticket's. */
  isScanRejected: boolean;
  submitCode(): void;
  submitScan(payload: string): void;
}

/** initialCode only fills the field: it can come from a link, which must not claim anything by itself. */
export function useTicketForm(initialCode = ''): TicketForm {
  const navigation = useNavigation();
  const claim = useApiMutation('claimTicket', ['listTickets']);
  const [isScanRejected, setIsScanRejected] = useState(false);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(ROUTES.claimTicket.body),
    defaultValues: { ticketCode: formatCodeGroups(initialCode, '-') },
  });
  const isBusy = claim.isPending || claim.isSuccess;

  function leaveScreen(): void {
    const previousRoute = navigation.getState()?.routes.at(-2);
    navigation.dispatch(
      TICKET_LISTING_SCREENS.includes(previousRoute?.name)
        ? StackActions.popTo(String(previousRoute?.name), previousRoute?.params)
        : StackActions.replace('Tickets')
    );
  }

  const submitCode = handleSubmit((body) => {
    setIsScanRejected(false);
    if (!isBusy) {
      claim.mutate(
        { body },
        {
          onSuccess: leaveScreen,
          onError: (error) =>
            isRefusal(error) && setError('ticketCode', { message: error.code }),
        }
      );
    }
  });

  function submitScan(payload: string): void {
    const content = parseQrPayload(payload);
    setIsScanRejected(content?.kind !== 'ticket');
    if (content?.kind === 'ticket' && !isBusy) {
      reset({ ticketCode: formatCodeGroups(content.ticketCode, '-') });
      void submitCode();
    }
  }

  return {
    control,
    isPending: claim.isPending,
    hasUnsavedInput: formState.isDirty && !isBusy,
    error: isRefusal(claim.error) ? null : claim.error,
    isScanRejected,
    submitCode,
    submitScan,
  };
}
