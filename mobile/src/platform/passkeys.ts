/** WebAuthn options or a credential in their JSON form. Only the server and the OS read them. */
export type WebAuthnJson = Record<string, unknown>;

/** Both ceremonies resolve to null when the user cancels. */
export interface PasskeyService {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
