/** The operating system's view of the network. A connection does not imply that the server answers. */
export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  /** Returns the function that removes the listener. */
  addListener(listener: (isConnected: boolean) => void): () => void;
}
