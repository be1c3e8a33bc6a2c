export interface PushGateway {
  /** Returns the device's current push token, or null when it cannot receive pushes. Idempotent. */
  register(): Promise<string | null>;
  unregister(token: string): Promise<void>;
}
