import type { TokenStore } from '@/dependencies/TokenStore';

export const TOKEN_KEY = 'preview.sessionToken';

export class BrowserTokenStore implements TokenStore {
  async readToken(): Promise<string | null> {
    return localStorage.getItem(TOKEN_KEY);
  }

  async writeToken(token: string): Promise<void> {
    localStorage.setItem(TOKEN_KEY, token);
  }

  async deleteToken(): Promise<void> {
    localStorage.removeItem(TOKEN_KEY);
  }
}
