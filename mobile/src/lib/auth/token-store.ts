import type { SecureStore } from "@/platform/secure-store";

export const TOKENS_KEY = "cordon.tokens";

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

interface StoredTokens extends TokenPair {
  userId: string;
}

/** One user's view of the keychain entry. Another user's tokens read as absent. */
export class TokenStore {
  private cachedTokens: TokenPair | null = null;

  constructor(
    private readonly secureStore: SecureStore,
    private readonly userId: string,
  ) {}

  /** Rejects while the keychain is locked; the next call reads it again. */
  async readTokens(): Promise<TokenPair | null> {
    if (this.cachedTokens === null) {
      const json = await this.secureStore.getItem(TOKENS_KEY);
      const storedTokens = json === null ? null : (JSON.parse(json) as StoredTokens);
      this.cachedTokens ??= storedTokens?.userId === this.userId ? storedTokens : null;
    }
    return this.cachedTokens;
  }

  async writeTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
    const storedTokens: StoredTokens = { userId: this.userId, accessToken, refreshToken };
    await this.secureStore.setItem(TOKENS_KEY, JSON.stringify(storedTokens));
    this.cachedTokens = storedTokens;
  }
}
