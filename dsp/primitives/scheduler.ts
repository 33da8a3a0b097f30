/** Receives its offset within the quantum in which it falls due. */
type Task = (delaySeconds: number) => void;

interface Scheduler {
  /** `delaySeconds` counts from the start of the current quantum. A task may schedule others. */
  schedule(delaySeconds: number, task: Task): void;
  /** Runs the tasks that fall within the current quantum, and moves on to the next. */
  advance(): void;
}

/** Times are relative to the current quantum, so that they keep their precision all night. */
export function createScheduler(quantumSeconds: number): Scheduler {
  let entries: { delaySeconds: number; task: Task }[] = [];

  return {
    schedule(delaySeconds, task) {
      entries.push({ delaySeconds, task });
    },
    advance() {
      const remainingEntries = [];
      // Tasks append to `entries` while this loop runs.
      for (let index = 0; index < entries.length; index++) {
        const entry = entries[index];
        if (entry.delaySeconds < quantumSeconds) {
          entry.task(entry.delaySeconds);
        } else {
          entry.delaySeconds -= quantumSeconds;
          remainingEntries.push(entry);
        }
      }
      entries = remainingEntries;
    },
  };
}
