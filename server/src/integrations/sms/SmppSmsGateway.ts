import smpp from 'smpp';
import { SmppConnection, SmppStatusError } from './SmppConnection';
import { SmsOutcomeUnknownError, type SmsGateway } from './SmsGateway';

const SMPP_VERSION_3_4 = 0x34;
/** Connecting, binding and submitting together stay within the app's 15 s request timeout. */
export const RESPONSE_TIMEOUT_MS = 4500;
export const ENQUIRE_LINK_INTERVAL_MS = 30_000;
/** Carriers block accounts that repeat a failed bind without a pause. */
export const REBIND_DELAY_MS = 5000;

export interface SmppSettings {
  /** ssmpp://host:port for TLS, or smpp://host:port. */
  url: string;
  systemId: string;
  password: string;
  /** An E.164 number, a national number or short code, or an alphanumeric sender id. */
  sourceAddress: string;
}

interface SmppAddress {
  address: string;
  typeOfNumber: number;
  numberingPlan: number;
}

function toSmppAddress(address: string): SmppAddress {
  const { TON, NPI } = smpp;
  return /^\+?\d+$/.test(address)
    ? {
        address: address.replace('+', ''),
        typeOfNumber: address.startsWith('+') ? TON.INTERNATIONAL : TON.UNKNOWN,
        numberingPlan: NPI.ISDN,
      }
    : { address, typeOfNumber: TON.ALPHANUMERIC, numberingPlan: NPI.UNKNOWN };
}

/** An SMPP 3.4 transmitter. A lost session is bound again by the next message or link check. */
export class SmppSmsGateway implements SmsGateway {
  isBound = false;
  private bindResult: Promise<SmppConnection> | null = null;
  private linkCheckTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly settings: SmppSettings,
    private readonly onConnectionError: (error: Error) => void
  ) {}

  /** Binds in the background, so that a carrier outage does not stop the server from starting. */
  start(): void {
    void this.checkLink();
    this.linkCheckTimer = setInterval(
      () => this.checkLink(),
      ENQUIRE_LINK_INTERVAL_MS
    );
  }

  /** An unanswered submit_sm is not repeated, because the carrier may have accepted it. */
  async sendMessage(phone: string, text: string): Promise<void> {
    const source = toSmppAddress(this.settings.sourceAddress);
    const destination = toSmppAddress(phone);
    const connection = await this.getConnection();
    await connection
      .sendRequest('submit_sm', {
        source_addr: source.address,
        source_addr_ton: source.typeOfNumber,
        source_addr_npi: source.numberingPlan,
        destination_addr: destination.address,
        dest_addr_ton: destination.typeOfNumber,
        dest_addr_npi: destination.numberingPlan,
        data_coding: smpp.ENCODING.UCS2,
        short_message: text,
      })
      .catch((error: Error) => {
        throw error instanceof SmppStatusError
          ? error
          : new SmsOutcomeUnknownError(error.message, { cause: error });
      });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.linkCheckTimer);
    const connection = await this.bindResult?.catch(() => null);
    await connection?.sendRequest('unbind').catch(this.onConnectionError);
    connection?.close(new Error('The SMS gateway is closed'));
  }

  /** Never rejects: closing a connection reports the reason to onConnectionError. */
  private async checkLink(): Promise<void> {
    const connection = await this.getConnection().catch(() => null);
    await connection
      ?.sendRequest('enquire_link')
      .catch((error: Error) => connection.close(error));
  }

  private getConnection(): Promise<SmppConnection> {
    this.bindResult ??= this.bindTransmitter();
    return this.bindResult;
  }

  private async bindTransmitter(): Promise<SmppConnection> {
    const connection = new SmppConnection(
      new URL(this.settings.url),
      RESPONSE_TIMEOUT_MS,
      (reason) => this.handleClose(reason)
    );
    try {
      await connection.waitUntilConnected();
      await connection.sendRequest('bind_transmitter', {
        system_id: this.settings.systemId,
        password: this.settings.password,
        interface_version: SMPP_VERSION_3_4,
      });
    } catch (error) {
      connection.close(error as Error);
      throw error;
    }
    this.isBound = true;
    return connection;
  }

  private handleClose(reason: Error): void {
    if (this.isBound) {
      this.bindResult = null;
    } else {
      setTimeout(() => (this.bindResult = null), REBIND_DELAY_MS).unref();
    }
    this.isBound = false;
    if (!this.isClosed) {
      this.onConnectionError(reason);
    }
  }
}
