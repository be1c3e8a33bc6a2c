export interface BackendConnection {
  /** The URL that precedes each function name, with no trailing slash. */
  functionsUrl: string;
  /** Returns an ID token, after an anonymous sign-in if there is no user. */
  getIdToken: (forceRefresh: boolean) => Promise<string>;
}
