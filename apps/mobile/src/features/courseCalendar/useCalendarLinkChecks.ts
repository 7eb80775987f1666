export function useCalendarLinkChecks(): void {}
