import { createNanoEvents } from 'nanoevents';

/** An Expo native module with the given functions, whose events a test sends with `emit`. */
export function createNativeModule(functions) {
  const emitter = createNanoEvents();
  return {
    ...functions,
    addListener: (name, listener) => ({ remove: emitter.on(name, listener) }),
    emit: (name, payload) => emitter.emit(name, payload),
  };
}
