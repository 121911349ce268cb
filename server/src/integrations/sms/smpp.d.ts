/** The parts of the smpp package that this project uses. The package publishes no types. */
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Server as NetServer } from 'node:net';
  import type { ConnectionOptions, TlsOptions } from 'node:tls';

  export type PduFields = Record<string, unknown>;

  export interface Pdu extends PduFields {
    command: string;
    command_status: number;
    response(fields?: PduFields): Pdu;
  }

  export interface Session extends EventEmitter {
    /** Returns false when the socket is not writable. */
    send(pdu: Pdu, onResponse?: (response: Pdu) => void): boolean;
    destroy(): void;
  }

  export interface Server extends NetServer {
    sessions: Session[];
  }

  const smpp: {
    PDU: new (command: string, fields?: PduFields) => Pdu;
    connect(options: ConnectionOptions & { tls: boolean }): Session;
    createServer(
      options: TlsOptions,
      onSession: (session: Session) => void
    ): Server;
    /** command_status values by name. */
    errors: Record<string, number>;
    ENCODING: Record<'UCS2', number>;
    TON: Record<'UNKNOWN' | 'INTERNATIONAL' | 'ALPHANUMERIC', number>;
    NPI: Record<'UNKNOWN' | 'ISDN', number>;
  };
  export default smpp;
}
