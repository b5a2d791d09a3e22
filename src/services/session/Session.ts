import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { AppDependencies } from '@/dependencies/AppDependencies';
import { StoredValue } from '@/storage/StoredValue';

import type { UserService } from './UserService';

const sessionUserSchema = z.object({ userId: z.string(), isOnboarded: z.boolean() });

type SessionUser = z.infer<typeof sessionUserSchema>;

export type SessionState =
  { status: 'restoring' | 'signedOut' | 'expired' } | ({ status: 'signedIn' } & SessionUser);

export class Session {
  readonly store = createStore<SessionState>(() => ({ status: 'restoring' }));

  /** The owner of the data on this device. It outlives an expired token. */
  private readonly storedUser = new StoredValue('session', sessionUserSchema);
  private readonly userServices: UserService[] = [];
  private token: string | null = null;
  private serviceStartup = Promise.resolve();

  constructor(private readonly dependencies: Pick<AppDependencies, 'errorReporter' | 'tokenStore'>) {}

  /** Services start in the order in which they were added, and stop and clear in the reverse order. */
  addUserService(service: UserService): void {
    this.userServices.push(service);
  }

  /** The value of the Authorization header, or null without a session. */
  getAuthorization(): string | null {
    return this.token === null ? null : `Bearer ${this.token}`;
  }

  async restoreSession(): Promise<void> {
    try {
      // The iOS keychain survives a reinstall, so a token without a stored user is no session.
      const [token, user] = await Promise.all([
        this.dependencies.tokenStore.readToken(),
        this.storedUser.readValue(),
      ]);
      if (token !== null && user !== undefined) {
        await this.activate(token, user);
        return;
      }
    } catch (error) {
      this.dependencies.errorReporter.captureError(error);
    }
    this.setState({ status: 'signedOut' });
  }

  async signIn(token: string, user: SessionUser): Promise<void> {
    const previousUser = await this.storedUser.readValue();
    if (previousUser?.userId !== user.userId) {
      await this.clearUserData();
    }
    await this.dependencies.tokenStore.writeToken(token);
    await this.storedUser.writeValue(user);
    await this.activate(token, user);
  }

  async completeOnboarding(): Promise<void> {
    const state = this.store.getState();
    if (state.status === 'signedIn') {
      await this.storedUser.writeValue({ userId: state.userId, isOnboarded: true });
      this.setState({ ...state, isOnboarded: true });
    }
  }

  /**
   * Expires the session, unless the 401 answered a request of an earlier one. The user's data stays, so that unsent
   * writes reach the server when the same user signs in again.
   */
  handleUnauthorized(sentAuthorization: string | null): void {
    if (sentAuthorization !== null && sentAuthorization === this.getAuthorization()) {
      // Not awaited, because a service's `stop` may wait for the request that received the 401.
      this.deactivate('expired').catch(this.dependencies.errorReporter.captureError);
    }
  }

  async signOut(): Promise<void> {
    await this.deactivate('signedOut');
    await this.clearUserData();
  }

  private async activate(token: string, user: SessionUser): Promise<void> {
    this.token = token;
    this.serviceStartup = this.runEach(this.userServices, (service) => service.start?.(user.userId));
    await this.serviceStartup;
    this.setState({ status: 'signedIn', ...user });
  }

  private async deactivate(status: 'signedOut' | 'expired'): Promise<void> {
    this.token = null;
    // One service's first request can receive a 401 before the next service has started.
    await this.serviceStartup;
    await this.runEach([...this.userServices].reverse(), (service) => service.stop?.());
    this.setState({ status });
    await this.dependencies.tokenStore.deleteToken();
  }

  private async clearUserData(): Promise<void> {
    // Removed first, so that the next sign-in completes a clean-up that was interrupted.
    await this.storedUser.removeValue();
    await this.runEach([...this.userServices].reverse(), (service) => service.clearUserData());
  }

  /** A failing service is reported and does not block the services after it. */
  private async runEach(
    services: UserService[],
    step: (service: UserService) => Promise<void> | void,
  ): Promise<void> {
    for (const service of services) {
      try {
        await step(service);
      } catch (error) {
        this.dependencies.errorReporter.captureError(error);
      }
    }
  }

  private setState(state: SessionState): void {
    const shouldReplace = true;
    this.store.setState(state, shouldReplace);
  }
}
