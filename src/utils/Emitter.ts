export type Unsubscribe = () => void;
export type Subscribe<Event = void> = (listener: (event: Event) => void) => Unsubscribe;

/** One typed event. Hand out `subscribe` and keep `emit` private. */
export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe: Subscribe<Event> = (listener) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(event: Event): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
