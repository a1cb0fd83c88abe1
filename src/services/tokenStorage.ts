/** Keeps session tokens in the Keychain or Keystore. */
export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** The tokens of ended sessions that the server has not revoked yet. */
  loadPendingRevocations(): Promise<string[]>;
  savePendingRevocations(tokens: string[]): Promise<void>;
}
