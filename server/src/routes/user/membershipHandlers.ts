import { toSinglePage } from '../../database/pagination';
import {
  getPointsBalance,
  listPointsEntries,
  sumPointsByMonth,
} from '../../modules/points/pointsLedger';
import { claimTicket, listTickets } from '../../modules/tickets/tickets';
import { listLocatedBenefits } from '../../workflows/membership/listLocatedBenefits';
import type { HandlerGroup } from '../RouteHandlers';

export const membershipHandlers = {
  async listPoints({ caller, query }, { store }) {
    const [page, balance] = await Promise.all([
      listPointsEntries(store, caller.userId, query),
      getPointsBalance(store, caller.userId),
    ]);
    return { ...page, balance };
  },
  listMonthlyPoints: async ({ caller }, { store, clock }) =>
    toSinglePage(await sumPointsByMonth(store, caller.userId, clock.now())),
  listBenefits({ query: { lat, lng, ...page } }, context) {
    const origin = lat === undefined || lng === undefined ? null : { lat, lng };
    return listLocatedBenefits(context, origin, page);
  },
  listTickets: async ({ caller }, { store, clock }) =>
    toSinglePage(await listTickets(store, caller.userId, clock.now())),
  claimTicket: ({ caller, body }, { store, clock }) =>
    claimTicket(store, caller.userId, body.ticketCode, clock.now()),
} satisfies HandlerGroup;
