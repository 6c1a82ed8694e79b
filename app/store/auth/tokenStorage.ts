import type { SecureStorage } from '@/context';

export const TOKEN_KEY = 'accessToken';

/** Keeps the token out of Redux, whose state is persisted in unencrypted storage. */
export class TokenStorage {
  private token: string | null = null;

  constructor(private readonly secureStorage: SecureStorage) {}

  getToken(): string | null {
    return this.token;
  }

  async loadToken(): Promise<string | null> {
    this.token = await this.secureStorage.getItem(TOKEN_KEY);
    return this.token;
  }

  /** Uses `token` for requests without storing it. */
  setTemporaryToken(token: string): void {
    this.token = token;
  }

  async saveToken(token: string): Promise<void> {
    this.token = token;
    await this.secureStorage.setItem(TOKEN_KEY, token);
  }

  async clearToken(): Promise<void> {
    this.token = null;
    await this.secureStorage.removeItem(TOKEN_KEY);
  }
}
