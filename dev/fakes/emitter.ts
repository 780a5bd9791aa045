export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener: (event: Event) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event: Event) => listeners.forEach((listener) => listener(event)),
  };
}
