import type { EventPublisher } from '../ServerContext';
import { createRoomEmitter } from './createRoomEmitter';
import { LotSubscriptions } from './LotSubscriptions';
import {
  getCredentialRoom,
  getMachineRoom,
  getUserRoom,
  type SocketServer,
} from './rooms';

export function createEventPublisher(
  socketServer: SocketServer
): EventPublisher {
  const emitToRoom = createRoomEmitter(socketServer);
  const lotSubscriptions = new LotSubscriptions();
  socketServer.on('connection', (socket) => lotSubscriptions.addSocket(socket));
  return {
    publishPayment: (userId, payment) =>
      emitToRoom(getUserRoom(userId), 'payment:update', payment),
    publishPoints: (userId, points) =>
      emitToRoom(getUserRoom(userId), 'points:update', points),
    publishSession: (lotId, session) =>
      emitToRoom(getMachineRoom(lotId), 'session:update', session),
    publishLot: (lot, previousPosition) =>
      lotSubscriptions.publishLot(lot, previousPosition),
    disconnectCredential: (credentialId) =>
      socketServer.in(getCredentialRoom(credentialId)).disconnectSockets(true),
  };
}
