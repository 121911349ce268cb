import { formatQrPayload } from '@komadome/core';
import { getLot } from '../../modules/lots/lots';
import { issueTicket } from '../../modules/tickets/tickets';
import { scanMemberCard } from '../../workflows/membership/scanMemberCard';
import type { HandlerGroup } from '../RouteHandlers';

export const facilityHandlers = {
  scanMemberCard: ({ caller, body }, context) =>
    scanMemberCard(context, caller.lotId, body),
  async issueTicket({ caller, body }, { store, clock }) {
    const { ticketCode } = await issueTicket(
      store,
      await getLot(store, caller.lotId),
      body,
      clock.now()
    );
    return {
      ticketCode,
      qrPayload: formatQrPayload({ kind: 'ticket', ticketCode }),
    };
  },
} satisfies HandlerGroup;
