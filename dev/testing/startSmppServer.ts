import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { TlsOptions } from 'node:tls';
import smpp, { type Pdu, type Session } from 'smpp';
import { FakeSmsGateway } from '../server/fakes/FakeSmsGateway';

export const SMPP_CREDENTIALS = { systemId: 'komadome', password: 'smpp-pwd' };

export interface SmppTestServer {
  url: string;
  /** The accepted messages. */
  inbox: FakeSmsGateway;
  receivedPdus: Pdu[];
  sessions: Session[];
  /** The command_status with which a command is answered instead of 0; null leaves it unanswered. */
  scriptedStatuses: Map<string, number | null>;
  close(): Promise<void>;
}

/** Starts a carrier stand-in on a free loopback port. It uses TLS when tlsOptions has a key and a certificate. */
export async function startSmppServer(
  tlsOptions: TlsOptions = {}
): Promise<SmppTestServer> {
  const inbox = new FakeSmsGateway();
  const receivedPdus: Pdu[] = [];
  const scriptedStatuses = new Map<string, number | null>();
  const boundSessions = new WeakSet<Session>();

  function applyRequest(session: Session, pdu: Pdu): number | undefined {
    if (pdu.command === 'bind_transmitter') {
      if (
        pdu.system_id !== SMPP_CREDENTIALS.systemId ||
        pdu.password !== SMPP_CREDENTIALS.password
      ) {
        return smpp.errors.ESME_RINVPASWD;
      }
      boundSessions.add(session);
    }
    if (!boundSessions.has(session)) {
      return smpp.errors.ESME_RINVBNDSTS;
    }
    if (pdu.command === 'submit_sm') {
      const { message } = pdu.short_message as { message: string };
      void inbox.sendMessage(`+${pdu.destination_addr}`, message);
    }
    return smpp.errors.ESME_ROK;
  }

  const server = smpp.createServer(tlsOptions, (session) => {
    session.on('error', () => session.destroy());
    session.on('pdu', (pdu: Pdu) => {
      receivedPdus.push(pdu);
      const status = scriptedStatuses.get(pdu.command);
      if (status !== null && !pdu.command.endsWith('_resp')) {
        session.send(
          pdu.response({ command_status: status ?? applyRequest(session, pdu) })
        );
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `${tlsOptions.cert ? 'ssmpp' : 'smpp'}://127.0.0.1:${port}`,
    inbox,
    receivedPdus,
    sessions: server.sessions,
    scriptedStatuses,
    async close() {
      server.sessions.forEach((session) => session.destroy());
      await once(server.close(), 'close');
    },
  };
}
