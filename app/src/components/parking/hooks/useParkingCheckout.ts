import {
  calculateTicketDiscount,
  type Lot,
  type Quote,
  type TicketDiscount,
  type TrackedSession,
} from '@komadome/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useDevicePosition } from '../../../hooks/useDevicePosition';
import { useAuth } from '../../../providers/AuthProvider';
import type { RootStackParamList } from '../../../types/navigation';
import {
  useMethodSelection,
  usePaymentSubmission,
  useTicketSelection,
  type MethodSelection,
  type PaymentSubmission,
  type TicketSelection,
} from '../../checkout';
import {
  usePaymentRange,
  type PaymentRange,
} from '../../../hooks/usePaymentRange';
import { useQuote, type QuoteState } from './useQuote';
import { useTrackedSessions } from './useTrackedSessions';

const ZERO_FEE = { feeYen: 0, feeLineItems: [] };

export interface ParkingCheckout extends QuoteState, TicketDiscount {
  lotQuery: UseQueryResult<Lot>;
  range: PaymentRange;
  /** Gives the fee so far to a light user who is too far away for a quote. */
  trackedSession: TrackedSession | undefined;
  tickets: TicketSelection;
  methods: MethodSelection;
  netYen: number;
  submission: PaymentSubmission;
  submitPayment(quote: Quote): void;
}

export function useParkingCheckout(
  params: RootStackParamList['PayParking']
): ParkingCheckout {
  const { user } = useAuth();
  const lotQuery = useApiQuery('getLot', { params: { id: params.lotId } });
  const isLightUser = user?.tier === 'light';
  const range = usePaymentRange(lotQuery.data, useDevicePosition(isLightUser));
  const isInRange =
    !isLightUser || (lotQuery.data !== undefined && !range.disabledReason);
  const tickets = useTicketSelection(params.ticketIds);
  const ticketIds = tickets.selectedTickets.map(({ id }) => id);
  const submission = usePaymentSubmission({ ticketIds });
  const quoteState = useQuote(
    params,
    range.position,
    isInRange && !submission.isPending
  );
  const trackedSession = useTrackedSessions(!isInRange).data?.items.find(
    ({ lotId, stallNo }) => lotId === params.lotId && stallNo === params.stallNo
  );

  const fee = quoteState.quote ?? ZERO_FEE;
  const discount = calculateTicketDiscount(tickets.selectedTickets, fee);
  const netYen = fee.feeYen - discount.discountYen;
  const methods = useMethodSelection('parking', netYen, params.methodId);

  return {
    ...quoteState,
    ...discount,
    lotQuery,
    range,
    trackedSession,
    tickets,
    methods,
    netYen,
    submission,
    submitPayment: ({ sessionId, quoteVersion }) =>
      submission.mutate({
        context: 'parking',
        sessionId,
        quoteVersion,
        methodId: netYen > 0 ? methods.method?.id : null,
        ticketIds,
        position: range.position,
      }),
  };
}
