export function useJobUpdates(): void {}
