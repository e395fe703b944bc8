export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
