import { z } from 'zod';
import { createListSchema, slugParamsSchema, type RouteGroup } from '../schema';
import { lotInputSchema, lotSchema } from './schemas';
import { coordinatesQuerySchema } from './searchSchemas';

export const lotRoutes = {
  listNearbyLots: {
    method: 'GET',
    path: '/lots/nearby',
    summary: 'List app-payable lots within 300 m, nearest first',
    roles: 'public',
    query: coordinatesQuerySchema,
    response: createListSchema(
      lotSchema.extend({ distanceMeters: z.number() })
    ),
  },
  getLot: {
    method: 'GET',
    path: '/lots/:id',
    summary: 'Get a lot',
    roles: 'public',
    params: slugParamsSchema,
    response: lotSchema,
  },
  saveLot: {
    method: 'PUT',
    path: '/operator/lots/:id',
    summary: 'Create or replace a lot',
    roles: ['admin'],
    params: slugParamsSchema,
    body: lotInputSchema,
    response: lotSchema,
  },
} as const satisfies RouteGroup;
