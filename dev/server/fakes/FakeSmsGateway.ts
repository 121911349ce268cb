import type { SmsGateway } from '../../../server/src/integrations/sms/SmsGateway';

export interface SentSms {
  phone: string;
  text: string;
  verificationCode: string | null;
}

export class FakeSmsGateway implements SmsGateway {
  private readonly messages: SentSms[] = [];

  async sendMessage(phone: string, text: string): Promise<void> {
    this.messages.push({
      phone,
      text,
      verificationCode: /\d{6}/.exec(text)?.[0] ?? null,
    });
  }

  /** Newest first. */
  listMessages(phone?: string): SentSms[] {
    return this.messages
      .filter((message) => !phone || message.phone === phone)
      .reverse();
  }
}
