import { formatQrPayload, type QrContent, type QrToken } from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { QrTokenRow } from '../../database/tables';
import { computeHash } from '../../support/identifiers';

/** 28 base32 characters hold 140 bits. */
export const QR_TOKEN_LENGTH = 28;

export async function storeQrToken(
  tables: Tables,
  content: QrContent & { token: string; kind: QrTokenRow['purpose'] },
  fields: Omit<QrTokenRow, 'tokenHash' | 'purpose'>,
  now: Date
): Promise<QrToken> {
  await tables.qrTokens.upsert(
    ['tokenHash'],
    [
      {
        ...fields,
        purpose: content.kind,
        tokenHash: computeHash(content.token),
      },
    ]
  );
  return {
    token: content.token,
    purpose: content.kind,
    qrPayload: formatQrPayload(content),
    userId: fields.userId,
    seriesId: fields.seriesId,
    validFrom: fields.validFrom.toISOString(),
    expiresAt: fields.expiresAt.toISOString(),
    serverTime: now.toISOString(),
  };
}

export function findQrToken(
  tables: Tables,
  purpose: QrTokenRow['purpose'],
  token: string
): Promise<QrTokenRow | null> {
  return tables.qrTokens.findOne({ tokenHash: computeHash(token), purpose });
}

export async function deleteUserQrTokens(
  tables: Tables,
  userId: string
): Promise<void> {
  await tables.qrTokens.delete({ userId });
}
