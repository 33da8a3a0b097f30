/** The device's local log. Nothing written to it leaves the device. */
export interface Log {
  logError(message: string, cause: unknown): void;
}
