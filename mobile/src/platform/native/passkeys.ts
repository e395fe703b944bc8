import * as Passkeys from "react-native-passkeys";

import type { PasskeyService, WebAuthnJson } from "../passkeys";

// Android reports "UserCancelled" in the message, iOS in the code, and WebAuthn by the error's name.
const CANCELLATION_PATTERN = /user_?cancelled|NotAllowedError/i;

function isCancellation(error: unknown): boolean {
  const code = error instanceof Error && "code" in error ? error.code : "";
  return CANCELLATION_PATTERN.test(`${code} ${error}`);
}

async function runCeremony<Options>(
  ceremony: (options: Options) => Promise<object | null>,
  options: WebAuthnJson,
): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony(options as Options);
    return credential && { ...credential };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export const passkeys: PasskeyService = {
  isSupported: () => Passkeys.isSupported(),
  createCredential: (options) => runCeremony(Passkeys.create, options),
  getCredential: (options) => runCeremony(Passkeys.get, options),
};
