import type { KeyValueStore } from "@/platform/key-value-store";

/** JSON copies of server responses, private to one user and removed at sign-out. */
export class UserCache {
  private readonly keyPrefix: string;

  constructor(
    private readonly store: KeyValueStore,
    userId: string,
  ) {
    this.keyPrefix = `cordon.cache.${userId}.`;
  }

  async read<Value>(key: string): Promise<Value | null> {
    const json = await this.readText(key);
    return json === null ? null : (JSON.parse(json) as Value);
  }

  write(key: string, value: unknown): Promise<void> {
    return this.writeText(key, JSON.stringify(value));
  }

  readText(key: string): Promise<string | null> {
    return this.store.getItem(this.keyPrefix + key);
  }

  writeText(key: string, text: string): Promise<void> {
    return this.store.setItem(this.keyPrefix + key, text);
  }

  async listKeys(prefix: string): Promise<string[]> {
    const storeKeys = await this.store.getAllKeys();
    return storeKeys
      .filter((storeKey) => storeKey.startsWith(this.keyPrefix + prefix))
      .map((storeKey) => storeKey.slice(this.keyPrefix.length));
  }

  async remove(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => this.store.removeItem(this.keyPrefix + key)));
  }

  async clear(): Promise<void> {
    const keys = await this.store.getAllKeys();
    await this.store.multiRemove(keys.filter((key) => key.startsWith(this.keyPrefix)));
  }
}
