import { type CryResponse, IDLE_CRY_RESPONSE } from '@/domain/cryResponse';

export interface CryState {
  /** `failed`: the microphone should be listening, but could not start. */
  micStatus: 'off' | 'listening' | 'failed';
  response: CryResponse;
}

export const INITIAL_CRY: CryState = { micStatus: 'off', response: IDLE_CRY_RESPONSE };
