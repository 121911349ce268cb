import { PostgresAdapter } from '@socket.io/postgres-adapter';
import type { RoomEvent, SocketServer } from './rooms';

/** Keeps a message within the 8,000 bytes of one NOTIFY. */
const MAX_BATCH_SIZE = 25;

/** Returns a function that emits to a room on every instance. The events of one turn of the event loop share a NOTIFY. */
export function createRoomEmitter(
  socketServer: SocketServer
): (...event: RoomEvent) => void {
  const unsentEvents: RoomEvent[] = [];

  function emitLocally([room, name, ...payload]: RoomEvent): void {
    socketServer.local.to(room).emit(name, ...payload);
  }

  function sendToOtherInstances(): void {
    while (unsentEvents.length > 0) {
      socketServer.serverSideEmit(
        'roomEvents',
        unsentEvents.splice(0, MAX_BATCH_SIZE)
      );
    }
  }

  socketServer.on('roomEvents', (events) => events.forEach(emitLocally));
  return (...event) => {
    emitLocally(event);
    const isClustered = socketServer.sockets.adapter instanceof PostgresAdapter;
    if (isClustered && unsentEvents.push(event) === 1) {
      setImmediate(sendToOtherInstances);
    }
  };
}
