import { zodResolver } from '@hookform/resolvers/zod';
import { stallNoSchema, type Lot } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useApiMutation } from '../../../hooks/useApiMutation';
import {
  hasErrorCode,
  type ResponseError,
} from '../../../services/RequestError';
import type { PaymentRange } from '../../../hooks/usePaymentRange';

const stallFormSchema = z.object({ stallNo: stallNoSchema });

interface StallFormState {
  control: Control<{ stallNo: string }>;
  isPending: boolean;
  /** An error that the stall number did not cause. */
  error: Error | null;
  isConfirmingLot: boolean;
  /** Asks for confirmation of the lot first when the position is inaccurate. */
  submitStall(): void;
  confirmLot(): void;
  cancelConfirmation(): void;
}

function isStallError(error: unknown): error is ResponseError {
  return hasErrorCode(error, 'stall_empty', 'session_already_paid');
}

/** Quotes the typed stall and opens Pay parking with that quote. */
export function useStallForm(
  lot: Lot | undefined,
  { position, isInaccurate, disabledReason }: PaymentRange
): StallFormState {
  const navigation = useNavigation();
  const quoteRequest = useApiMutation('createQuote', ['listSessions']);
  const [isConfirmingLot, setIsConfirmingLot] = useState(false);
  const [confirmedLotId, setConfirmedLotId] = useState<string>();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(stallFormSchema),
    defaultValues: { stallNo: '' },
  });

  function submitValues(stallNo: string, isLotConfirmed: boolean): void {
    if (!lot || disabledReason || quoteRequest.isPending) {
      return;
    }
    if (isInaccurate && !isLotConfirmed) {
      Keyboard.dismiss();
      setIsConfirmingLot(true);
      return;
    }
    const stall = { lotId: lot.id, stallNo };
    quoteRequest.mutate(
      { body: { ...stall, position } },
      {
        onSuccess(quote) {
          Keyboard.dismiss();
          navigation.navigate('PayParking', { ...stall, quote });
        },
        onError: (error) =>
          isStallError(error) && setError('stallNo', { message: error.code }),
      }
    );
  }

  return {
    control,
    isPending: quoteRequest.isPending,
    error: isStallError(quoteRequest.error) ? null : quoteRequest.error,
    isConfirmingLot,
    submitStall: handleSubmit(({ stallNo }) =>
      submitValues(stallNo, confirmedLotId === lot?.id)
    ),
    confirmLot: handleSubmit(({ stallNo }) => {
      setIsConfirmingLot(false);
      setConfirmedLotId(lot?.id);
      submitValues(stallNo, true);
    }),
    cancelConfirmation: () => setIsConfirmingLot(false),
  };
}
