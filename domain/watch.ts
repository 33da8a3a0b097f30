/** The kind of paired watch. An Apple Watch reports for about an hour, which the app discloses. */
export type WatchPairing = 'none' | 'appleWatch' | 'wearOs';

export interface WatchReading {
  motion: 'still' | 'moving';
  measuredAtMs: number;
}
