import type { Unsubscribe } from '../src/services/phone';

export interface Signal<T> {
  emit(value: T): void;
  listen(handler: (value: T) => void): Unsubscribe;
}

/** With `keepUnheard`, a value waits for a listener, as the tap that launches an app does. */
export const signal = <T>({ keepUnheard = false } = {}): Signal<T> => {
  const handlers = new Set<(value: T) => void>();
  const unheard: T[] = [];
  return {
    emit: value => {
      if (keepUnheard && handlers.size === 0) {
        unheard.push(value);
      }
      handlers.forEach(handler => handler(value));
    },
    listen: handler => {
      handlers.add(handler);
      unheard.splice(0).forEach(handler);
      return () => handlers.delete(handler);
    },
  };
};
