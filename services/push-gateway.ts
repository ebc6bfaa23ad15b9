/** Remote push. No feature needs it; a message only prompts a fresh look at the clock. */
export interface PushGateway {
  register(): Promise<void>;
  /** Returns the way to stop listening. */
  onMessage(listener: () => void): () => void;
}
