import { createNanoEvents } from 'nanoevents';

import type { Listener, Subscribe } from '@/domain/events';

export interface AudioEventChannel<Event> {
  emit: Listener<Event>;
  subscribe: Subscribe<Event>;
}

/**
 * Forwards events from the callbacks of react-native-audio-api. The library discards an exception
 * that a callback throws, so the channel logs it and continues with the next listener.
 */
export function createAudioEventChannel<Event>(): AudioEventChannel<Event> {
  const emitter = createNanoEvents<{ event: Listener<Event> }>();
  return {
    emit: (event) => emitter.emit('event', event),
    subscribe: (listener) =>
      emitter.on('event', (event) => {
        try {
          listener(event);
        } catch (error) {
          console.error('An audio event listener threw an exception.', error);
        }
      }),
  };
}
