import { parseQrPayload } from '@komadome/core';
import type { RootStackParamList } from '../../../types/navigation';

type DestinationName = 'PayParking' | 'ShopPayment' | 'AddTicket';
type Destination = {
  [Name in DestinationName]: { name: Name; params: RootStackParamList[Name] };
}[DestinationName];

export type CodeRejection = 'foreign' | 'machinePay' | 'memberCard';

/** Returns the screen that asks the user to confirm a printed code, or why the code opens nothing. */
export function resolveCode(
  payload: string
): Destination | { rejection: CodeRejection } {
  const content = parseQrPayload(payload);
  switch (content?.kind) {
    case 'stall':
      return {
        name: 'PayParking',
        params: { lotId: content.lotId, stallNo: content.stallNo },
      };
    case 'shop':
      return {
        name: 'ShopPayment',
        params: {
          shopId: content.shopId,
          presetAmountYen: content.amountYen ?? undefined,
        },
      };
    case 'ticket':
      return { name: 'AddTicket', params: { ticketCode: content.ticketCode } };
    default:
      return { rejection: content?.kind ?? 'foreign' };
  }
}
