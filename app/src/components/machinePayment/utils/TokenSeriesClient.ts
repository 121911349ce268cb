import {
  toEpochMs,
  type Position,
  type QrToken,
  type RouteResponse,
  type ScanRejection,
} from '@komadome/core';
import uuid from 'react-native-uuid';
import type { BackendServices } from '../../../services/createBackendServices';
import { hasErrorCode } from '../../../services/RequestError';
import type { PaymentTracker } from '../../checkout';

export interface SeriesSelection {
  methodId: string | undefined;
  ticketIds: string[];
}

export interface SeriesSnapshot {
  /** The latest token and its predecessor, oldest first. */
  tokens: QrToken[];
  lastRejection: ScanRejection | null;
  /** The series ended without a payment, because the user started another. */
  isEnded: boolean;
}

/** The app's side of one token series. */
export class TokenSeriesClient {
  readonly instanceId = uuid.v4();
  private seriesId: string | null = null;
  private tokens: QrToken[] = [];
  private pendingStart: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    private readonly services: Pick<
      BackendServices,
      'apiClient' | 'serverClock'
    >,
    private readonly tracker: PaymentTracker,
    private readonly selection: SeriesSelection,
    /** Runs start after the starts of earlier clients have settled. */
    private readonly enqueueStart: (start: () => Promise<void>) => Promise<void>
  ) {}

  /** The first call starts the series. Each later call polls it, and fetches the next token ahead of time. */
  async synchronise(
    position: Position | null,
    signal: AbortSignal
  ): Promise<SeriesSnapshot> {
    const { seriesId } = this;
    const series = seriesId && (await this.fetchSeries(seriesId, signal));
    if (!seriesId || !series) {
      await this.startSeries(position);
      return { tokens: this.tokens, lastRejection: null, isEnded: false };
    }
    const { payment, lastRejection, endedAt } = series;
    if (payment) {
      this.tracker.presentPayment(seriesId, payment);
    } else if (!endedAt) {
      await this.fetchSuccessor(seriesId, position, signal);
    }
    return {
      tokens: this.tokens,
      lastRejection,
      isEnded: endedAt !== null && !payment,
    };
  }

  /** Hands the series to PaymentRecovery, which ends it and shows the result of a scan that came first. */
  close(): void {
    this.isClosed = true;
    if (this.seriesId) {
      this.tracker.releaseReference(this.seriesId);
    }
  }

  /** Returns null when the server has deleted the series, as it does with an unpaid one that was left in the background. */
  private async fetchSeries(
    id: string,
    signal: AbortSignal
  ): Promise<RouteResponse<'getTokenSeries'> | null> {
    try {
      return await this.services.apiClient.request(
        'getTokenSeries',
        { params: { id } },
        signal
      );
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
      this.tracker.deleteReference(id);
      return null;
    }
  }

  /** A cancelled poll and its replacement share one request, because a second series would end the first. */
  private startSeries(position: Position | null): Promise<void> {
    this.pendingStart ??= this.enqueueStart(() =>
      this.requestFirstToken(position)
    ).finally(() => {
      this.pendingStart = null;
    });
    return this.pendingStart;
  }

  private async requestFirstToken(position: Position | null): Promise<void> {
    if (this.isClosed) {
      return;
    }
    const token = await this.services.apiClient.request('issueQrToken', {
      body: { purpose: 'machinePay', ...this.selection, position },
    });
    const seriesId = String(token.seriesId);
    // The code is not displayed until the series is stored, so that a killed app can always find its payment.
    await this.tracker.holdReference({
      kind: 'series',
      id: seriesId,
      retryParams: { ticketIds: this.selection.ticketIds },
    });
    this.seriesId = seriesId;
    this.tokens = [token];
    if (this.isClosed) {
      this.close();
    }
  }

  private async fetchSuccessor(
    seriesId: string,
    position: Position | null,
    signal: AbortSignal
  ): Promise<void> {
    const { apiClient, serverClock } = this.services;
    if (
      this.tokens.some(
        ({ validFrom }) => toEpochMs(validFrom) > serverClock.getTimeMs()
      )
    ) {
      return;
    }
    try {
      const successor = await apiClient.request(
        'issueQrToken',
        { body: { purpose: 'machinePay', seriesId, position } },
        signal
      );
      this.tokens = [
        ...this.tokens
          .filter(({ token }) => token !== successor.token)
          .slice(-1),
        successor,
      ];
      // A lost response can leave the token that is valid now unknown; only a new series has a code at once.
      const hasPredecessor = this.tokens[0]?.expiresAt === successor.validFrom;
      if (!hasPredecessor && successor.validFrom > successor.serverTime) {
        this.tracker.releaseReference(seriesId);
        this.seriesId = null;
        await this.startSeries(position);
      }
    } catch (error) {
      // The series ended after the poll; the next poll reports how.
      if (!hasErrorCode(error, 'qr_token_used', 'qr_series_ended')) {
        throw error;
      }
    }
  }
}
