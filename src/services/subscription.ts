export interface Subscription {
  remove(): void;
}

/** Registers a listener. Every service names its events `on<Event>`. */
export type Subscribe<Event> = (listener: (event: Event) => void) => Subscription;

export interface Emitter<Event> {
  subscribe: Subscribe<Event>;
  emit(event: Event): void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit(event) {
      [...listeners].forEach((listener) => listener(event));
    },
  };
}
