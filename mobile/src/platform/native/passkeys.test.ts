import * as Passkeys from "react-native-passkeys";

import { passkeys } from "./passkeys";

jest.mock("react-native-passkeys", () => ({ get: jest.fn() }));

const createNativeError = (code, message) => Object.assign(new Error(message), { code });

test.each([
  ["Android", createNativeError("Passkey Get", "UserCancelled")],
  ["iOS", createNativeError("UserCancelledException", "The operation could not be completed.")],
])("a cancellation on %s resolves to null", async (_platform, error) => {
  jest.mocked(Passkeys.get).mockRejectedValue(error);

  await expect(passkeys.getCredential({})).resolves.toBeNull();
});

test("any other failure rejects", async () => {
  jest.mocked(Passkeys.get).mockRejectedValue(createNativeError("Passkey Get", "NoCredentials"));

  await expect(passkeys.getCredential({})).rejects.toThrow("NoCredentials");
});
