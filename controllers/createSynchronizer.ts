export interface Synchronizer {
  /** Applies the present value, unless it equals the one applied last. */
  synchronize(): void;
  /** Applies the present value even if it is unchanged. */
  forceSynchronize(): void;
}

/**
 * Keeps something outside the app equal to a value derived from the stores. Calls of `applyValue`
 * never overlap, and a burst of changes is applied as its last value.
 */
export function createSynchronizer<Value>(
  getValue: () => Value,
  applyValue: (value: Value) => Promise<void>,
  onError: (cause: unknown) => void,
): Synchronizer {
  let appliedJson: string | null = null;
  let isApplying = false;

  function synchronize(): void {
    if (isApplying) return;
    const value = getValue();
    const json = JSON.stringify(value);
    if (json === appliedJson) return;

    appliedJson = json;
    isApplying = true;
    void applyValue(value)
      .catch(onError)
      .finally(() => {
        isApplying = false;
        synchronize();
      });
  }

  return {
    synchronize,
    forceSynchronize() {
      appliedJson = null;
      synchronize();
    },
  };
}
