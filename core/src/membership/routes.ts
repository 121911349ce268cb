import { z } from 'zod';
import { coordinatesQuerySchema } from '../lots';
import {
  createListSchema,
  emptyResponseSchema,
  monthSchema,
  pageQuerySchema,
  slugParamsSchema,
  type RouteGroup,
} from '../schema';
import {
  benefitInputSchema,
  benefitSchema,
  locatedBenefitSchema,
  memberScanSchema,
} from './benefitSchemas';
import { pointsEntrySchema } from './schemas';

export const membershipRoutes = {
  listPoints: {
    method: 'GET',
    path: '/points',
    summary: 'Get the balance and a page of the ledger, newest first',
    roles: ['full'],
    query: pageQuerySchema,
    response: createListSchema(pointsEntrySchema).extend({ balance: z.int() }),
  },
  listMonthlyPoints: {
    method: 'GET',
    path: '/points/months',
    summary: 'Get the net points of each of the last six months, oldest first',
    roles: ['full'],
    response: createListSchema(
      z.object({ month: monthSchema, delta: z.int() })
    ),
  },
  listBenefits: {
    method: 'GET',
    path: '/benefits',
    summary: 'List member benefits, nearest first when lat and lng are given',
    roles: ['full'],
    query: coordinatesQuerySchema.partial().extend(pageQuerySchema.shape),
    response: createListSchema(locatedBenefitSchema),
  },
  listLotBenefits: {
    method: 'GET',
    path: '/lots/:id/benefits',
    summary: "List a partner facility's member benefits",
    roles: 'public',
    params: slugParamsSchema,
    response: createListSchema(benefitSchema),
  },
  scanMemberCard: {
    method: 'POST',
    path: '/facility/member-scans',
    summary: 'Check a member card and earn points for a purchase',
    roles: ['facility'],
    body: memberScanSchema,
    response: z.object({
      pointsEarned: z.int(),
      benefits: z.array(benefitSchema),
    }),
  },
  saveBenefit: {
    method: 'PUT',
    path: '/operator/benefits/:id',
    summary: 'Create or replace a benefit',
    roles: ['admin'],
    params: slugParamsSchema,
    body: benefitInputSchema,
    response: benefitSchema,
  },
  deleteBenefit: {
    method: 'DELETE',
    path: '/operator/benefits/:id',
    summary: 'Delete a benefit',
    roles: ['admin'],
    params: slugParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteGroup;
