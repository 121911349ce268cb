import type { ClientEvents, ServerEvents } from '@komadome/core';
import type { Server, Socket } from 'socket.io';

export type SocketServer = Server<ClientEvents, ServerEvents>;
export type ClientSocket = Socket<ClientEvents, ServerEvents>;

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getMachineRoom(lotId: string): string {
  return `machine:${lotId}`;
}

export function getCredentialRoom(credentialId: string): string {
  return `credential:${credentialId}`;
}
