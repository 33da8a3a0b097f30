import { BEDSIDE_STATES } from './night/bedsideStates';
import { DAWN_STATES } from './night/dawnStates';
import { NURSERY_STATES } from './night/nurseryStates';
import { TIMER_STATES } from './night/timerStates';

export const NIGHT_STATES = [...TIMER_STATES, ...DAWN_STATES, ...NURSERY_STATES, ...BEDSIDE_STATES];
