import { z } from 'zod';
import { parkingSessionSchema } from '../parking';
import {
  createListSchema,
  externalIdSchema,
  idParamsSchema,
  type RouteGroup,
} from '../schema';
import {
  cashPaymentSchema,
  machineQuoteRequestSchema,
  machineQuoteSchema,
  machineScanSchema,
  machineTransactionSchema,
  stallEventSchema,
} from './schemas';

const transactionParamsSchema = z.object({ transactionId: externalIdSchema });

export const machineRoutes = {
  recordEntry: {
    method: 'POST',
    path: '/machine/entries',
    summary: 'Report that a car entered a stall',
    roles: ['machine'],
    body: stallEventSchema,
    response: parkingSessionSchema,
  },
  recordExit: {
    method: 'POST',
    path: '/machine/exits',
    summary: 'Report that a car left; null when its entry has not arrived yet',
    roles: ['machine'],
    body: stallEventSchema,
    response: parkingSessionSchema.nullable(),
  },
  listMachineSessions: {
    method: 'GET',
    path: '/machine/sessions',
    summary: "List the lot's current parking sessions",
    roles: ['machine'],
    response: createListSchema(parkingSessionSchema),
  },
  recordCashPayment: {
    method: 'POST',
    path: '/machine/sessions/:id/external-payments',
    summary: 'Report a cash payment',
    roles: ['machine'],
    params: idParamsSchema,
    body: cashPaymentSchema,
    response: parkingSessionSchema,
  },
  createMachineQuote: {
    method: 'POST',
    path: '/machine/quotes',
    summary: "Fix a stall's fee for 10 minutes",
    roles: ['machine'],
    body: machineQuoteRequestSchema,
    response: machineQuoteSchema,
  },
  payMachineTransaction: {
    method: 'PUT',
    path: '/machine/transactions/:transactionId',
    summary: 'Pay a quote with a scanned QR code',
    roles: ['machine'],
    params: transactionParamsSchema,
    body: machineScanSchema,
    response: machineTransactionSchema,
  },
  getMachineTransaction: {
    method: 'GET',
    path: '/machine/transactions/:transactionId',
    summary: 'Query a transaction',
    roles: ['machine'],
    params: transactionParamsSchema,
    response: machineTransactionSchema,
  },
  reverseMachineTransaction: {
    method: 'POST',
    path: '/machine/transactions/:transactionId/reverse',
    summary: 'Undo a transaction, even one that has not arrived',
    roles: ['machine'],
    params: transactionParamsSchema,
    response: machineTransactionSchema,
  },
} as const satisfies RouteGroup;
