import type { TokenStore } from '@/dependencies/TokenStore';

export class InMemoryTokenStore implements TokenStore {
  private token: string | null = null;

  async readToken() {
    return this.token;
  }

  async writeToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}
