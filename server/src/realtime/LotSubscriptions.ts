import { boundingBoxSchema, type BoundingBox, type Lot } from '@komadome/core';
import type { ClientSocket } from './rooms';

/** Delivers lot:update to this instance's sockets whose subscribed area contains the lot. */
export class LotSubscriptions {
  private readonly areas = new Map<ClientSocket, BoundingBox>();

  addSocket(socket: ClientSocket): void {
    socket.on('lots:subscribe', (area) => {
      const bbox = boundingBoxSchema.safeParse(area?.bbox);
      if (bbox.success) {
        this.areas.set(socket, bbox.data);
      }
    });
    socket.on('lots:unsubscribe', () => this.areas.delete(socket));
    socket.on('disconnect', () => this.areas.delete(socket));
  }

  publishLot(lot: Lot): void {
    for (const [socket, [west, south, east, north]] of this.areas) {
      if (
        lot.lng >= west &&
        lot.lng <= east &&
        lot.lat >= south &&
        lot.lat <= north
      ) {
        socket.emit('lot:update', lot);
      }
    }
  }
}
