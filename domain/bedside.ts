export const BRIGHTNESS_RANGE = { minimum: 0.01, maximum: 0.3 };

export interface BedsideSettings {
  brightness: number;
  showSeconds: boolean;
}
