import { z } from 'zod';
import { createListSchema, type RouteGroup } from '../schema';
import { ticketCodeSchema, ticketRequestSchema, ticketSchema } from './schemas';

export const ticketRoutes = {
  listTickets: {
    method: 'GET',
    path: '/tickets',
    summary:
      'List tickets, soonest expiry first, until 90 days after their expiry',
    roles: ['full'],
    response: createListSchema(ticketSchema),
  },
  claimTicket: {
    method: 'POST',
    path: '/tickets',
    summary: 'Add a ticket by its code',
    roles: ['full'],
    body: z.object({ ticketCode: ticketCodeSchema }),
    response: ticketSchema,
  },
  issueTicket: {
    method: 'POST',
    path: '/facility/tickets',
    summary: 'Issue a parking service ticket',
    roles: ['facility'],
    body: ticketRequestSchema,
    response: z.object({ ticketCode: z.string(), qrPayload: z.string() }),
  },
} as const satisfies RouteGroup;
