import type { BoundingBox, ServerEvents } from '@komadome/core';

export type LiveEvents = ServerEvents & {
  connect: () => void;
  disconnect: () => void;
};

export interface LiveUpdates {
  /** token is null for a visitor. Returns the disconnect function. */
  connect(token: string | null): () => void;
  isConnected(): boolean;
  /** Returns the unsubscribe function. */
  subscribe<Name extends keyof LiveEvents>(
    name: Name,
    listener: LiveEvents[Name]
  ): () => void;
  /** Sets the area of lot:update, which lasts across reconnections. null ends it. */
  setLotArea(bbox: BoundingBox | null): void;
}
