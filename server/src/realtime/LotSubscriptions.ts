import {
  boundingBoxSchema,
  isInBox,
  type BoundingBox,
  type Coordinates,
  type Lot,
} from '@komadome/core';
import type { ClientSocket } from './rooms';

/** Delivers lot:update to this instance's sockets whose subscribed area contains the lot, or did before it moved. */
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

  publishLot(lot: Lot, previousPosition: Coordinates): void {
    this.areas.forEach((bbox, socket) => {
      if (isInBox(lot, bbox) || isInBox(previousPosition, bbox)) {
        socket.emit('lot:update', lot);
      }
    });
  }
}
