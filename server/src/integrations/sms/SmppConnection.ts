import { isIP } from 'node:net';
import { urlToHttpOptions } from 'node:url';
import smpp, { type Pdu, type PduFields, type Session } from 'smpp';

/** The carrier answered with a command_status other than 0. */
export class SmppStatusError extends Error {}

function getStatusName(status: number): string {
  return (
    Object.keys(smpp.errors).find((name) => smpp.errors[name] === status) ??
    `0x${status.toString(16)}`
  );
}

/** One TCP or TLS connection to the carrier. Any timeout or transport error closes it. */
export class SmppConnection {
  private readonly session: Session;
  private readonly isTls: boolean;
  private readonly pendingRejections = new Set<(error: Error) => void>();
  private isClosed = false;

  constructor(
    url: URL,
    private readonly responseTimeoutMs: number,
    private readonly onClose: (reason: Error) => void
  ) {
    const host = urlToHttpOptions(url).hostname ?? '';
    this.isTls = url.protocol === 'ssmpp:';
    this.session = smpp.connect({
      host,
      port: url.port ? Number(url.port) : undefined,
      tls: this.isTls,
      servername: isIP(host) ? undefined : host,
    });
    this.session
      .on('error', (error: Error) => this.close(error))
      .on('close', () =>
        this.close(new Error('The carrier closed the SMPP connection'))
      )
      .on('enquire_link', (pdu: Pdu) => this.session.send(pdu.response()))
      .on('unbind', (pdu: Pdu) =>
        this.session.send(pdu.response(), () =>
          this.close(new Error('The carrier unbound the SMPP session'))
        )
      );
  }

  waitUntilConnected(): Promise<void> {
    return this.waitForResult('connect', (resolve) =>
      this.session.once(this.isTls ? 'secureConnect' : 'connect', resolve)
    );
  }

  /** Rejects unless the response has command_status 0. */
  async sendRequest(command: string, fields?: PduFields): Promise<void> {
    const response = await this.waitForResult<Pdu>(command, (resolve) => {
      if (!this.session.send(new smpp.PDU(command, fields), resolve)) {
        throw new Error(`SMPP ${command} failed: the connection is closed`);
      }
    });
    if (response.command_status !== 0) {
      throw new SmppStatusError(
        `SMPP ${command} failed with command_status ${getStatusName(response.command_status)}`
      );
    }
  }

  /** Rejects the pending requests with reason. */
  close(reason: Error): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.session.destroy();
      this.pendingRejections.forEach((reject) => reject(reason));
      this.onClose(reason);
    }
  }

  private waitForResult<Result>(
    operationName: string,
    startOperation: (resolve: (result: Result) => void) => void
  ): Promise<Result> {
    const timer = setTimeout(
      () =>
        this.close(
          new Error(
            `SMPP ${operationName} timed out after ${this.responseTimeoutMs} ms`
          )
        ),
      this.responseTimeoutMs
    );
    return new Promise<Result>((resolve, reject) => {
      this.pendingRejections.add(reject);
      startOperation((result) => {
        this.pendingRejections.delete(reject);
        resolve(result);
      });
    }).finally(() => clearTimeout(timer));
  }
}
