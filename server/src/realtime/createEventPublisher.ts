import type { EventPublisher } from '../ServerContext';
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
  const lotSubscriptions = new LotSubscriptions();
  socketServer.on('connection', (socket) => lotSubscriptions.addSocket(socket));
  return {
    publishPayment: (userId, payment) =>
      socketServer.to(getUserRoom(userId)).emit('payment:update', payment),
    publishPoints: (userId, points) =>
      socketServer.to(getUserRoom(userId)).emit('points:update', points),
    publishSession: (lotId, session) =>
      socketServer.to(getMachineRoom(lotId)).emit('session:update', session),
    publishLot: (lot, previousPosition) =>
      lotSubscriptions.publishLot(lot, previousPosition),
    disconnectCredential: (credentialId) =>
      socketServer.in(getCredentialRoom(credentialId)).disconnectSockets(true),
  };
}
