import type { ApiKeyRole, DeviceDetails, UserTier } from '@komadome/core';

export interface UserRow {
  id: string;
  /** E.164. null after deletion, which frees the number. */
  phone: string | null;
  phoneVerifiedAt: Date;
  tier: UserTier;
  memberNo: string | null;
  nickname: string | null;
  name: string | null;
  email: string | null;
  birthDate: string | null;
  createdAt: Date;
  deletedAt: Date | null;
  anonymisedAt: Date | null;
}

export interface AuthSessionRow {
  id: string;
  tokenHash: string;
  userId: string;
  /** A copy of users.tier, so that authentication reads one row. */
  tier: UserTier;
  installationId: string;
  expiresAt: Date;
}

export interface InstallationRow {
  userId: string;
  installationId: string;
  device: DeviceDetails;
  lastSignInAt: Date;
}

export interface SmsCodeRow {
  phoneHash: string;
  codeHash: string;
  attemptCount: number;
  resendAt: Date;
  expiresAt: Date;
}

export interface SmsCounterRow {
  /** The keyed hash of a phone number, an IP address or 'total'. */
  subject: string;
  date: string;
  messageCount: number;
}

export interface ApiKeyRow {
  id: string;
  keyHash: string;
  role: ApiKeyRole;
  lotId: string | null;
  shopId: string | null;
  createdAt: Date;
  revokedAt: Date | null;
}
