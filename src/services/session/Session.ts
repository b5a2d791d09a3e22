import PQueue from 'p-queue';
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
  /** Services never start, stop or clear while an earlier transition is still doing so. */
  private readonly transitionQueue = new PQueue({ concurrency: 1 });
  private token: string | null = null;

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
        await this.transitionQueue.add(() => this.activateSession(token, user));
        return;
      }
    } catch (error) {
      this.dependencies.errorReporter.captureError(error);
    }
    this.setState({ status: 'signedOut' });
  }

  signIn(token: string, user: SessionUser): Promise<void> {
    return this.transitionQueue.add(async () => {
      const previousUser = await this.storedUser.readValue();
      if (previousUser?.userId !== user.userId) {
        await this.clearUserData();
      }
      await this.dependencies.tokenStore.writeToken(token);
      await this.storedUser.writeValue(user);
      await this.activateSession(token, user);
    });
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
      this.token = null;
      void this.transitionQueue.add(() => this.deactivateSession('expired'));
    }
  }

  signOut(): Promise<void> {
    return this.transitionQueue.add(async () => {
      await this.deactivateSession('signedOut');
      await this.clearUserData();
    });
  }

  private async activateSession(token: string, user: SessionUser): Promise<void> {
    this.token = token;
    await this.runServiceStep(this.userServices, (service) => service.start?.(user.userId));
    this.setState({ status: 'signedIn', ...user });
  }

  /** Never rejects, so that a sign-out always goes on to clear the data. */
  private async deactivateSession(status: 'signedOut' | 'expired'): Promise<void> {
    const { errorReporter, tokenStore } = this.dependencies;
    this.token = null;
    await this.runServiceStep([...this.userServices].reverse(), (service) => service.stop?.());
    this.setState({ status });
    await tokenStore.deleteToken().catch(errorReporter.captureError);
  }

  private async clearUserData(): Promise<void> {
    // Removed first, so that the next sign-in completes a clean-up that was interrupted.
    await this.storedUser.removeValue();
    await this.runServiceStep([...this.userServices].reverse(), (service) => service.clearUserData());
  }

  /** A failing service is reported and does not block the services after it. */
  private async runServiceStep(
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
