import { createEmitter, type Emitter } from '@/domain/events';

/**
 * Forwards events from the callbacks of react-native-audio-api. The library discards an exception
 * that a callback throws, so the channel logs it and continues with the next listener.
 */
export function createAudioEventChannel<Event>(): Emitter<Event> {
  const { emit, subscribe } = createEmitter<Event>();
  return {
    emit,
    subscribe: (listener) =>
      subscribe((event) => {
        try {
          listener(event);
        } catch (error) {
          console.error('An audio event listener threw an exception.', error);
        }
      }),
  };
}
