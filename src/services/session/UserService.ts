/** A service that works for the signed-in user or holds their data. Register it with `Session.addUserService`. */
export interface UserService {
  /** Runs at launch and at sign-in. Screens wait for it, so it must not wait for the network. */
  start?(userId: string): Promise<void> | void;
  /** Runs at sign-out and when the session expires. It ends timers and listeners and keeps stored data. */
  stop?(): Promise<void> | void;
  /** Deletes the user's data from memory and the device. Runs after `stop` at sign-out, and before another user's `start`. */
  clearUserData(): Promise<void> | void;
}
