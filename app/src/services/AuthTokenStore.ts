/** Keeps the bearer token in the keychain. */
export interface AuthTokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
