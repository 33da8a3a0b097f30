import type { ScheduleColour } from '@/domain/nursery';

import { palette } from './palette';

/** Colours of the screens that are used in the dark: Dawn, Nursery and bedside mode. */
export const nightColors = {
  warmThumb: '#ffd9cb',
  /** The warm tint as an opaque fill, for a control on a picture. */
  warmFill: '#38292a',
} as const;

export const scheduleColors: Record<ScheduleColour, string> = {
  red: '#f2827f',
  yellow: '#ebc560',
  green: '#5fcf96',
};

export interface BedsideTheme {
  background: string;
  /** The clock, the text and the controls. */
  content: string;
}

/** Red is shown all night, so it is nearly as dark as the plain clock. */
export const bedsideThemes: Record<ScheduleColour | 'plain', BedsideTheme> = {
  plain: { background: palette.black, content: '#f5b896' },
  red: { background: '#290403', content: '#ff8f7d' },
  yellow: { background: '#bf9a1b', content: '#1f1600' },
  green: { background: '#157547', content: '#c4ffdc' },
};
