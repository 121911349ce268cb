import { HOUR_MS, toIsoTimestamp } from '@komadome/core';
import { buildList } from '../support/entities';
import { advanceTime, renderApp } from '../support/renderApp';

const PERSIST_DELAY_MS = 2000;

export function buildPointsEntry(fields = {}) {
  return {
    id: 'entry-1',
    delta: 1284,
    reason: 'facility',
    at: '2027-02-01T05:00:00.000Z',
    sourceName: '八重洲ブックス',
    sourceNameEn: 'Yaesu Books',
    paymentId: null,
    ...fields,
  };
}

export function waitForPersistence() {
  return advanceTime(PERSIST_DELAY_MS);
}

/** The nth memberCard token has the payload card:n. Change the returned entries to change the ledger. */
export async function launchMemberApp({
  entries = [buildPointsEntry()],
  ...options
} = {}) {
  let tokenCount = 0;
  const handlers = {
    issueQrToken: (_request, api) => ({
      qrPayload: `card:${++tokenCount}`,
      validFrom: toIsoTimestamp(api.getTimeMs()),
      expiresAt: toIsoTimestamp(api.getTimeMs() + 25 * HOUR_MS),
    }),
    listPoints({ query }) {
      const startIndex = Number(query.cursor ?? 0);
      const endIndex = startIndex + Number(query.limit);
      return buildList(entries.slice(startIndex, endIndex), {
        balance: entries.reduce((total, { delta }) => total + delta, 0),
        nextCursor: endIndex < entries.length ? String(endIndex) : null,
      });
    },
    ...options.handlers,
  };
  return { ...(await renderApp({ ...options, handlers })), entries };
}
