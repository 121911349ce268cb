export interface SmsGateway {
  /** Resolves once the carrier has accepted text, of at most 70 characters, for phone (E.164). */
  sendMessage(phone: string, text: string): Promise<void>;
}

/** sendMessage rejects with this when the message was submitted and not answered, so the carrier may deliver it. */
export class SmsOutcomeUnknownError extends Error {}
