import { z } from 'zod';
import { parkingFeeSchema } from '../fees';
import { createListSchema, slugParamsSchema, type RouteGroup } from '../schema';
import {
  geocodeQuerySchema,
  geocodeResultSchema,
  stationSchema,
} from './geocodeSchemas';
import { lotInputSchema, lotSchema } from './schemas';
import {
  areaQuerySchema,
  coordinatesQuerySchema,
  estimateQuerySchema,
  lotSearchQuerySchema,
  lotSearchResultSchema,
} from './searchSchemas';

export const lotRoutes = {
  searchLots: {
    method: 'GET',
    path: '/lots',
    summary:
      'Search the lots in an area; each match is an item or is counted in one cluster',
    roles: 'public',
    query: lotSearchQuerySchema,
    response: lotSearchResultSchema,
  },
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
  estimateFee: {
    method: 'GET',
    path: '/lots/:id/estimate',
    summary: 'Calculate the fee for a stay of up to 31 days',
    roles: 'public',
    params: slugParamsSchema,
    query: estimateQuerySchema,
    response: parkingFeeSchema,
  },
  geocode: {
    method: 'GET',
    path: '/geocode',
    summary:
      'Find up to 10 stations, municipalities, towns and lots by name or address',
    roles: 'public',
    query: geocodeQuerySchema,
    response: createListSchema(geocodeResultSchema),
  },
  listStations: {
    method: 'GET',
    path: '/stations',
    summary:
      'List up to 60 stations around the centre of an area, nearest first',
    roles: 'public',
    query: areaQuerySchema,
    response: createListSchema(stationSchema),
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
