/** The library's native event registry. Delivery is asynchronous and discards exceptions. */
export function createNativeAudioEvents() {
  const handlers = new Map<string, { name: string; callback: (payload: object) => void }>();
  let pendingEvents: { name: string; payload: object; listenerId?: string }[] = [];
  let handlerCount = 0;

  return {
    addAudioEventListener(name: string, callback: (payload: object) => void) {
      const listenerId = String(++handlerCount);
      handlers.set(listenerId, { name, callback });
      return listenerId;
    },
    removeAudioEventListener(_name: string, listenerId: string) {
      handlers.delete(listenerId);
    },
    /** Without `listenerId`, the event goes to every listener of `name`. */
    dispatch(name: string, payload: object = {}, listenerId?: string) {
      pendingEvents.push({ name, payload, listenerId });
    },
    deliverPendingEvents() {
      for (const event of pendingEvents.splice(0)) {
        for (const [listenerId, { name, callback }] of [...handlers]) {
          if (name !== event.name || (event.listenerId ?? listenerId) !== listenerId) continue;
          try {
            callback(event.payload);
          } catch {
            // The library reports nothing to JavaScript.
          }
        }
      }
    },
    clear() {
      handlers.clear();
      pendingEvents = [];
    },
  };
}

export type NativeAudioEvents = ReturnType<typeof createNativeAudioEvents>;

/**
 * The library's thread pool. Tasks run later, and here always newest first, which is the order
 * that breaks a caller that does not wait for one task before it submits the next.
 */
export function createThreadPool() {
  const tasks: (() => void)[] = [];
  return {
    submit<Result>(task: () => Result) {
      return new Promise<Result>((resolve) => tasks.push(() => resolve(runTask(task))));
    },
    /** Returns the number of tasks that ran. */
    runPendingTasks() {
      const pendingTasks = tasks.splice(0).reverse();
      pendingTasks.forEach((task) => task());
      return pendingTasks.length;
    },
  };
}

async function runTask<Result>(task: () => Result) {
  return task();
}

export type ThreadPool = ReturnType<typeof createThreadPool>;
