import type { ScreenState } from './screenState';

export const NIGHT_STATES: ScreenState[] = [];
