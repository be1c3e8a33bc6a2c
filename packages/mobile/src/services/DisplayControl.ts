export interface DisplayControl {
  /** While enabled, the screen is at full brightness and does not sleep. */
  setScanMode(isEnabled: boolean): void;
}
