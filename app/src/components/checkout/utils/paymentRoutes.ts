import type { Payment, PaymentContext, RouteName } from '@komadome/core';
import { StackActions, type StackActionType } from '@react-navigation/native';
import type { RootStackParamList, ScreenName } from '../../../types/navigation';

/** The queries that a payment can change. */
export const PAYMENT_DEPENDENT_ROUTES: RouteName[] = [
  'listSessions',
  'getSession',
  'listTickets',
  'listPoints',
  'listMonthlyPoints',
  'listReceiptMonths',
  'listReceipts',
  'getReceipt',
  'listReservations',
  'listFreeSlots',
  'listPaymentMethods',
];

/** Result replaces these screens, so that going back can never pay again. */
export const PAYING_SCREENS: Record<PaymentContext, (string | undefined)[]> = {
  parking: ['MachinePayment', 'StallEntry', 'PayParking'],
  shop: ['ShopPayment'],
  reservation: ['NewReservation'],
} satisfies Record<PaymentContext, ScreenName[]>;

function replaceWith<Name extends ScreenName>(
  name: Name,
  params: RootStackParamList[Name]
): StackActionType {
  return StackActions.replace(name, params);
}

/** Returns the action that reopens the screen on which a failed payment started, with the same choices. */
export function buildRetryAction(
  {
    channel,
    context,
    lotId,
    sessionId,
    shopId,
    methodId: paymentMethodId,
    grossYen,
    purchase,
    retryQuote,
  }: Payment,
  { ticketIds, presetAmountYen }: RootStackParamList['PaymentResult']
): StackActionType {
  const methodId = paymentMethodId ?? undefined;
  if (channel === 'machine') {
    return replaceWith('MachinePayment', { methodId, ticketIds });
  }
  if (shopId) {
    return replaceWith(
      'ShopPayment',
      presetAmountYen === grossYen
        ? { shopId, methodId, presetAmountYen }
        : { shopId, methodId, typedAmountYen: grossYen }
    );
  }
  return context === 'reservation'
    ? replaceWith('NewReservation', {
        lotId: lotId ?? undefined,
        startAt: purchase.startAt ?? undefined,
        endAt: purchase.endAt ?? undefined,
        methodId,
      })
    : replaceWith('PayParking', {
        lotId: String(lotId),
        stallNo: String(purchase.stallNo),
        sessionId: sessionId ?? undefined,
        quote: retryQuote ?? undefined,
        methodId,
        ticketIds,
      });
}
