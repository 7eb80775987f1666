export async function removeExportedCalendar(): Promise<void> {}
