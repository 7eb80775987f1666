export function useEntitlementUpdates(): void {}
