export interface SmsGateway {
  /** Resolves once the carrier has accepted text, of at most 70 characters, for phone (E.164). */
  sendMessage(phone: string, text: string): Promise<void>;
}
