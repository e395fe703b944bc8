import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

export function createId(): string {
  // Hermes has no global crypto object for uuid to use.
  return v4({ random: getRandomBytes(16) });
}
