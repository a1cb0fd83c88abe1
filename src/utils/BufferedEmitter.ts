import type {Unsubscribe} from 'types/subscription';

/** Keeps the latest value emitted with no listener, and delivers it once to the next listener. */
export class BufferedEmitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();
  private pendingValues: Value[] = [];

  addListener(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    this.pendingValues.splice(0).forEach(value => listener(value));
    return () => this.listeners.delete(listener);
  }

  emit(value: Value): void {
    if (this.listeners.size === 0) {
      this.pendingValues = [value];
    }
    this.listeners.forEach(listener => listener(value));
  }
}
