import type { BoundingBox } from '@komadome/core';
import { io, type Socket } from 'socket.io-client';
import type { LiveEvents, LiveUpdates } from './LiveUpdates';

const HANDSHAKE_RETRY_DELAY_MS = 5_000;

export class SocketLiveUpdates implements LiveUpdates {
  private readonly socket: Socket;
  private lotArea: BoundingBox | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(apiUrl: string) {
    // WebSocket alone needs no sticky sessions, and HTTP polling of the API covers its failure.
    this.socket = io(apiUrl, { autoConnect: false, transports: ['websocket'] });
    this.socket.on('connect', () => this.setLotArea(this.lotArea));
    this.socket.on('connect_error', ({ message }) => {
      // The library does not repeat a handshake that the server refuses, as it does during a database outage.
      if (!this.socket.active && message !== 'unauthenticated') {
        this.retryTimer = setTimeout(
          () => this.socket.connect(),
          HANDSHAKE_RETRY_DELAY_MS
        );
      }
    });
  }

  connect(token: string | null): () => void {
    this.socket.auth = { token };
    this.socket.connect();
    return () => {
      clearTimeout(this.retryTimer);
      this.socket.disconnect();
    };
  }

  isConnected(): boolean {
    return this.socket.connected;
  }

  subscribe<Name extends keyof LiveEvents>(
    name: Name,
    listener: LiveEvents[Name]
  ): () => void {
    this.socket.on<string>(name, listener);
    return () => {
      this.socket.off<string>(name, listener);
    };
  }

  setLotArea(bbox: BoundingBox | null): void {
    this.lotArea = bbox;
    if (this.socket.connected) {
      this.socket.emit(bbox ? 'lots:subscribe' : 'lots:unsubscribe', { bbox });
    }
  }
}
