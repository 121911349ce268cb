import type { z } from 'zod';

export const USER_TIERS = ['light', 'full'] as const;
export const API_KEY_ROLES = ['machine', 'facility', 'shop', 'admin'] as const;

export type UserTier = (typeof USER_TIERS)[number];
export type ApiKeyRole = (typeof API_KEY_ROLES)[number];
export type CallerRole = UserTier | ApiKeyRole;

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  roles: 'public' | readonly CallerRole[];
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export type RouteGroup = Record<string, RouteDefinition>;
