export type Unsubscribe = () => void;

export interface Emitter<Value> {
  emit: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface Observable<Value> extends Pick<Emitter<Value>, 'subscribe'> {
  get: () => Value;
  set: (value: Value) => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const { emit, subscribe } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe,
    get: () => currentValue,
    set(value) {
      currentValue = value;
      emit(value);
    },
  };
}
