import type { ClientEvents, ServerEvents } from '@komadome/core';
import type { Server, Socket } from 'socket.io';

export type RoomEvent = {
  [Name in keyof ServerEvents]: [
    room: string,
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>,
  ];
}[keyof ServerEvents];

interface InstanceEvents {
  roomEvents: (events: RoomEvent[]) => void;
}

export type SocketServer = Server<ClientEvents, ServerEvents, InstanceEvents>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, InstanceEvents>;

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getMachineRoom(lotId: string): string {
  return `machine:${lotId}`;
}

export function getCredentialRoom(credentialId: string): string {
  return `credential:${credentialId}`;
}
