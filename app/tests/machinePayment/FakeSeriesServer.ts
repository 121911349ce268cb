import { toIsoTimestamp } from '@komadome/core';

/** The token series routes, with the server's timing rules. Each payload is "<series>:<index>". */
export class FakeSeriesServer {
  seriesById = new Map();

  getLatestSeries() {
    return [...this.seriesById.values()].at(-1);
  }

  describeSeries(id) {
    const { payment, lastRejection, endedAt } = this.seriesById.get(id);
    return { payment, lastRejection, endedAt };
  }

  issueToken(body, nowMs) {
    if (!body.seriesId) {
      this.seriesById.forEach((earlierSeries) => {
        earlierSeries.endedAt ??= toIsoTimestamp(nowMs);
      });
    }
    const seriesId = body.seriesId ?? `series${this.seriesById.size + 1}`;
    const series = this.seriesById.get(seriesId) ?? {
      body,
      tokenCount: 0,
      validFromMs: -Infinity,
      payment: null,
      lastRejection: null,
      endedAt: null,
    };
    this.seriesById.set(seriesId, series);
    if (series.validFromMs <= nowMs) {
      series.validFromMs = Math.max(nowMs, series.validFromMs + 60_000);
      series.tokenCount++;
    }
    const token = `${seriesId}:${series.tokenCount}`;
    return {
      token,
      qrPayload: token,
      seriesId,
      validFrom: toIsoTimestamp(series.validFromMs),
      expiresAt: toIsoTimestamp(series.validFromMs + 60_000),
      serverTime: toIsoTimestamp(nowMs),
    };
  }

  handlers = {
    issueQrToken: ({ body }, api) =>
      body.purpose === 'machinePay'
        ? this.issueToken(body, api.getTimeMs())
        : 'service_unavailable',
    getTokenSeries: ({ params }) => this.describeSeries(params.id),
    endTokenSeries: ({ params }, api) => {
      this.seriesById.get(params.id).endedAt = toIsoTimestamp(api.getTimeMs());
      return this.describeSeries(params.id);
    },
    getPayment: () =>
      [...this.seriesById.values()].findLast((series) => series.payment)
        .payment,
  };
}
