export interface Display {
  /** Sets the screen brightness, 0 to 1, until `restoreBrightness`. */
  setBrightness(brightness: number): Promise<void>;
  /** Does nothing when the brightness has not been set. */
  restoreBrightness(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}
