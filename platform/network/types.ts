export interface NetworkMonitor {
  /**
   * Calls `onChange` with the current state and with each later one, and returns a function that
   * unsubscribes. `true` means that a network is connected, not that the server is reachable.
   */
  subscribe(onChange: (isOnline: boolean) => void): () => void;
}
