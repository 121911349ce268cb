import {
  addMilliseconds,
  parseQrPayload,
  QR_TOKEN_TTL_SECONDS,
  SECOND_MS,
  type Coordinates,
  type ErrorCode,
  type QrToken,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { QrTokenRow, TokenSeriesRow } from '../../database/tables';
import { ApiError, requireFound, throwIfError } from '../../support/ApiError';
import { computeKeyedHash, toReadableCode } from '../../support/identifiers';
import { findQrToken, QR_TOKEN_LENGTH, storeQrToken } from './qrTokens';
import { findSeriesError, getSeries, type SeriesKey } from './tokenSeries';

const TOKEN_TTL_MS = QR_TOKEN_TTL_SECONDS * SECOND_MS;

export type MachinePayToken = QrTokenRow & { seriesId: string };

/**
 * Issues the token that starts at series.latestValidFrom. It is derived from the series' random seed, so a
 * retried request gets the same token although only its hash is stored.
 */
export function issueLatestToken(
  tables: Tables,
  secretKey: string,
  series: TokenSeriesRow,
  position: Coordinates | null,
  now: Date
): Promise<QrToken> {
  const validFrom = series.latestValidFrom;
  const token = toReadableCode(
    computeKeyedHash(
      secretKey,
      `machinePay:${series.tokenSeed}:${validFrom.getTime()}`
    ).subarray(0, QR_TOKEN_LENGTH)
  );
  return storeQrToken(
    tables,
    { kind: 'machinePay', token },
    {
      userId: series.userId,
      seriesId: series.id,
      position,
      validFrom,
      expiresAt: addMilliseconds(validFrom, TOKEN_TTL_MS),
    },
    now
  );
}

/** Moves latestValidFrom to the end of the token that is valid now, or to now when none is. */
export async function advanceSeries(
  tables: Tables,
  key: SeriesKey,
  now: Date
): Promise<TokenSeriesRow> {
  const series = await getSeries(tables, key);
  throwIfError(findSeriesError(series));
  if (series.latestValidFrom > now) {
    return series;
  }
  const latestValidFrom = new Date(
    Math.max(now.getTime(), series.latestValidFrom.getTime() + TOKEN_TTL_MS)
  );
  const updatedCount = await tables.tokenSeries.update(
    { id: series.id, latestValidFrom: series.latestValidFrom },
    { latestValidFrom }
  );
  return updatedCount > 0
    ? { ...series, latestValidFrom }
    : getSeries(tables, key);
}

export async function getScannedToken(
  tables: Tables,
  qrPayload: string
): Promise<MachinePayToken> {
  const content = parseQrPayload(qrPayload);
  if (content?.kind !== 'machinePay') {
    throw new ApiError(
      content?.kind === 'memberCard'
        ? 'qr_token_wrong_purpose'
        : 'qr_token_unknown'
    );
  }
  const token = requireFound(
    await findQrToken(tables, 'machinePay', content.token),
    'qr_token_unknown'
  );
  return {
    ...token,
    seriesId: requireFound(token.seriesId, 'qr_token_unknown'),
  };
}

/** A token works from validFrom until before expiresAt, with no grace period. */
export function findTokenTimeError(
  token: QrTokenRow,
  scannedAt: Date
): ErrorCode | null {
  if (scannedAt < token.validFrom) {
    return 'qr_token_not_yet_valid';
  }
  return scannedAt >= token.expiresAt ? 'qr_token_expired' : null;
}
