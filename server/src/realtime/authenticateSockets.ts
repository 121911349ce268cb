import type { ServerContext } from '../ServerContext';
import { ApiError } from '../support/ApiError';
import { authenticateCaller } from '../workflows/accounts/authenticateCaller';
import {
  getCredentialRoom,
  getMachineRoom,
  getUserRoom,
  type ClientSocket,
  type SocketServer,
} from './rooms';

/** A socket without auth.token is a visitor, and joins no room. */
async function joinCallerRooms(
  context: ServerContext,
  socket: ClientSocket
): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  if (!token) {
    return;
  }
  if (typeof token !== 'string') {
    throw new ApiError('unauthenticated');
  }
  const caller = await authenticateCaller(context, token);
  await socket.join(getCredentialRoom(caller.credentialId));
  if (caller.role === 'light' || caller.role === 'full') {
    await socket.join(getUserRoom(caller.userId));
  } else if (caller.role === 'machine') {
    await socket.join(getMachineRoom(caller.lotId));
  }
}

/** A revocation reaches only connected sockets, so one during the handshake is found by a second check. */
async function recheckCredential(
  context: ServerContext,
  socket: ClientSocket
): Promise<void> {
  try {
    await authenticateCaller(context, socket.handshake.auth.token);
  } catch {
    // Closing the transport makes the client reconnect, and the handshake then reports the cause.
    socket.conn.close();
  }
}

/** A refused connection gets connect_error with an error code as its message. */
export function authenticateSockets(
  context: ServerContext,
  socketServer: SocketServer
): void {
  socketServer.use((socket, next) => {
    joinCallerRooms(context, socket).then(
      () => next(),
      (error: unknown) =>
        next(
          new Error(
            error instanceof ApiError ? error.code : 'service_unavailable'
          )
        )
    );
  });
  socketServer.on('connection', (socket) => {
    if (socket.handshake.auth.token) {
      void context.backgroundTasks.track(
        'recheckCredential',
        recheckCredential(context, socket)
      );
    }
  });
}
