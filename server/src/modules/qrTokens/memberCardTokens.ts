import {
  addMilliseconds,
  HOUR_MS,
  MEMBER_CARD_TOKEN_TTL_HOURS,
  type QrToken,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { UserRow } from '../../database/tables';
import { ApiError, requireFound } from '../../support/ApiError';
import { generateReadableCode } from '../../support/identifiers';
import { findQrToken, QR_TOKEN_LENGTH, storeQrToken } from './qrTokens';

/** Earlier tokens stay valid, so that a cached card still scans. */
export function issueMemberCardToken(
  tables: Tables,
  user: UserRow,
  now: Date
): Promise<QrToken> {
  return storeQrToken(
    tables,
    {
      kind: 'memberCard',
      memberNo: requireFound(user.memberNo, 'full_membership_required'),
      token: generateReadableCode(QR_TOKEN_LENGTH),
    },
    {
      userId: user.id,
      seriesId: null,
      position: null,
      validFrom: now,
      expiresAt: addMilliseconds(now, MEMBER_CARD_TOKEN_TTL_HOURS * HOUR_MS),
    },
    now
  );
}

/** Throws unless token is an unexpired memberCard token of userId. */
export async function assertMemberCardToken(
  tables: Tables,
  userId: string,
  token: string,
  now: Date
): Promise<void> {
  const storedToken = await findQrToken(tables, 'memberCard', token);
  if (storedToken?.userId !== userId) {
    throw new ApiError('member_card_unknown');
  }
  if (storedToken.expiresAt <= now) {
    throw new ApiError('member_card_expired');
  }
}
