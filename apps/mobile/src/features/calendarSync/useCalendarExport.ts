export function useCalendarExport(): void {}
