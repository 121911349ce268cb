import { z } from 'zod';
import {
  emptyResponseSchema,
  timestampSchema,
  USER_TIERS,
  type RouteGroup,
} from '../schema';
import {
  deviceDetailsSchema,
  fullProfileSchema,
  phoneSchema,
  phoneVerificationSchema,
  profileChangesSchema,
  userSchema,
} from './schemas';

export const accountRoutes = {
  sendSmsCode: {
    method: 'POST',
    path: '/auth/sms/send',
    summary: 'Send a verification code',
    roles: 'public',
    body: z.object({ phone: phoneSchema }),
    response: z.object({
      expiresAt: timestampSchema,
      resendAt: timestampSchema,
    }),
  },
  verifySmsCode: {
    method: 'POST',
    path: '/auth/sms/verify',
    summary: 'Sign in, creating a light user for a new number',
    roles: 'public',
    body: phoneVerificationSchema.extend({ device: deviceDetailsSchema }),
    response: z.object({
      token: z.string(),
      user: userSchema,
      revokedMethodCount: z.int(),
    }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this auth session',
    roles: USER_TIERS,
    response: emptyResponseSchema,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    roles: USER_TIERS,
    response: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile',
    roles: USER_TIERS,
    body: profileChangesSchema,
    response: userSchema,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account',
    roles: USER_TIERS,
    response: userSchema,
  },
  upgradeMe: {
    method: 'POST',
    path: '/me/upgrade',
    summary: 'Become a full member',
    roles: USER_TIERS,
    body: fullProfileSchema,
    response: userSchema,
  },
  changePhone: {
    method: 'POST',
    path: '/me/phone',
    summary: 'Change the phone number',
    roles: USER_TIERS,
    body: phoneVerificationSchema,
    response: userSchema,
  },
} as const satisfies RouteGroup;
