import {
  calculateParkingFee,
  findNextFeeIncrease,
  MINUTE_MS,
  QUOTE_TTL_MINUTES,
  toEpochMs,
  toIsoTimestamp,
} from '@komadome/core';
import { DEFAULT_POSITION } from '../../../dev/appFakes/FakeDevice';
import { buildList } from '../support/entities';
import { SERVER_START_MS } from '../support/FakeApi';
import { renderApp } from '../support/renderApp';

const ENTRY_MS = SERVER_START_MS - 95 * MINUTE_MS;

const LOT = {
  ...DEFAULT_POSITION,
  id: 'yaesu-2',
  name: '八重洲2丁目',
  nameEn: 'Yaesu 2-chome',
  status: 'vacant',
  appPayable: true,
  earnsPoints: true,
  isListed: true,
  distanceMeters: 40,
  feeRules: [
    {
      fromTime: '00:00',
      toTime: '00:00',
      unitMinutes: 20,
      unitYen: 220,
      maxYen: null,
      maxWindowHours: null,
    },
  ],
};

/** One tracked car that entered stall 12 at 12:45, priced by the real fee rules. */
class FakeStallServer {
  quoteVersion = 0;
  sessionFields = { status: 'quoted', exitDeadline: null, endedAt: null };

  describeSession(nowMs) {
    const findIncrease = (endMs) =>
      findNextFeeIncrease(LOT, { startMs: ENTRY_MS, endMs });
    const nextIncrease = findIncrease(nowMs);
    return {
      ...calculateParkingFee(LOT, { startMs: ENTRY_MS, endMs: nowMs }),
      id: 'session-1',
      lotId: LOT.id,
      lotName: LOT.name,
      lotNameEn: LOT.nameEn,
      stallNo: '12',
      entryAt: toIsoTimestamp(ENTRY_MS),
      isFollowOn: false,
      nextIncrease,
      upcomingIncreases: [
        nextIncrease,
        findIncrease(toEpochMs(nextIncrease.at)),
      ],
      ...this.sessionFields,
    };
  }

  handlers = {
    getLot: () => LOT,
    listNearbyLots: () => buildList([LOT]),
    getSession: (_request, api) => this.describeSession(api.getTimeMs()),
    listSessions: (_request, api) =>
      buildList(
        this.sessionFields.endedAt
          ? []
          : [this.describeSession(api.getTimeMs())]
      ),
    createQuote: (_request, api) => ({
      ...this.describeSession(api.getTimeMs()),
      sessionId: 'session-1',
      quoteVersion: ++this.quoteVersion,
      quotedAt: toIsoTimestamp(api.getTimeMs()),
      expiresAt: toIsoTimestamp(
        api.getTimeMs() + QUOTE_TTL_MINUTES * MINUTE_MS
      ),
    }),
  };

  recordCashPayment() {
    Object.assign(this.sessionFields, {
      status: 'paid',
      exitDeadline: toIsoTimestamp(SERVER_START_MS + 15 * MINUTE_MS),
      nextIncrease: null,
      upcomingIncreases: [],
    });
  }

  recordExit() {
    this.sessionFields.endedAt = toIsoTimestamp(SERVER_START_MS);
  }
}

export async function renderParkedApp({ handlers, ...options } = {}) {
  const stallServer = new FakeStallServer();
  const app = await renderApp({
    ...options,
    handlers: { ...stallServer.handlers, ...handlers },
  });
  return { ...app, stallServer };
}
