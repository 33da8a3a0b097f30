import { createNanoEvents } from 'nanoevents';

export type Unsubscribe = () => void;
export type Listener<Event> = (event: Event) => void;
export type Subscribe<Event> = (listener: Listener<Event>) => Unsubscribe;

export interface Emitter<Event> {
  emit: Listener<Event>;
  subscribe: Subscribe<Event>;
}

export function createEmitter<Event>(): Emitter<Event> {
  const emitter = createNanoEvents<{ event: Listener<Event> }>();
  return {
    emit: (event) => emitter.emit('event', event),
    subscribe: (listener) => emitter.on('event', listener),
  };
}
