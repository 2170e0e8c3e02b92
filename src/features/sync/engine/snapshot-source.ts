/** A value for `useSyncExternalStore` that is computed on demand and cached until `invalidate`. */
export class SnapshotSource<T> {
  private readonly listeners = new Set<() => void>();
  private cache: { snapshot: T } | undefined;

  constructor(private readonly createSnapshot: () => T) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getSnapshot = (): T => (this.cache ??= { snapshot: this.createSnapshot() }).snapshot;

  readonly invalidate = (): void => {
    this.cache = undefined;
    for (const listener of this.listeners) listener();
  };
}
