export interface SecureStore {
  /** Resolves to null when `key` is absent. Rejects when the keychain is unavailable. */
  getItem(key: string): Promise<string | null>;
  /** `key` may contain only letters, digits, ".", "-" and "_". */
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
