import { createNanoEvents } from 'nanoevents';

import type { Listener, Subscribe } from '@/domain/events';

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
