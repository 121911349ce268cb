import {
  addMilliseconds,
  MINUTE_MS,
  QUOTE_TTL_MINUTES,
  type ParkingFee,
  type Quote,
} from '@komadome/core';
import type { Tables, Transaction } from '../../database/Store';
import type { ParkingSessionRow, QuoteRow } from '../../database/tables';
import { ApiError, requireFound } from '../../support/ApiError';

type QuoteTerms = Omit<QuoteRow, 'sessionId' | 'quoteVersion'>;

/** session must be locked, because it holds the version counter. */
async function insertQuote(
  transaction: Transaction,
  session: ParkingSessionRow,
  terms: QuoteTerms
): Promise<Quote> {
  const quote: QuoteRow = {
    ...terms,
    sessionId: session.id,
    quoteVersion: session.lastQuoteVersion + 1,
  };
  await transaction.quotes.insert(quote);
  await transaction.parkingSessions.update(
    { id: session.id },
    {
      lastQuoteVersion: quote.quoteVersion,
      status: session.status === 'open' ? 'quoted' : session.status,
    }
  );
  return {
    sessionId: session.id,
    quoteVersion: quote.quoteVersion,
    lotId: session.lotId,
    stallNo: session.stallNo,
    feeYen: quote.feeYen,
    feeLineItems: quote.feeLineItems,
    entryAt: session.entryAt.toISOString(),
    quotedAt: quote.quotedAt.toISOString(),
    expiresAt: quote.expiresAt.toISOString(),
  };
}

/** userId is null for the machine. */
export function issueQuote(
  transaction: Transaction,
  session: ParkingSessionRow,
  fee: ParkingFee,
  userId: string | null,
  now: Date
): Promise<Quote> {
  return insertQuote(transaction, session, {
    ...fee,
    userId,
    quotedAt: now,
    expiresAt: addMilliseconds(now, QUOTE_TTL_MINUTES * MINUTE_MS),
  });
}

/** Returns a new version with the same owner, price and expiry, or null once the quote has expired. */
export async function reissueQuote(
  transaction: Transaction,
  session: ParkingSessionRow,
  quoteVersion: number,
  now: Date
): Promise<Quote | null> {
  const quote = await transaction.quotes.findOne({
    sessionId: session.id,
    quoteVersion,
    expiresAt: { gt: now },
  });
  return quote && insertQuote(transaction, session, quote);
}

export async function getOwnQuote(
  tables: Tables,
  key: Pick<QuoteRow, 'sessionId' | 'quoteVersion' | 'userId'>
): Promise<QuoteRow> {
  return requireFound(await tables.quotes.findOne(key));
}

export function assertQuoteValid(quote: QuoteRow, now: Date): void {
  if (quote.expiresAt <= now) {
    throw new ApiError('quote_expired');
  }
}
