export async function removeCalendarLinks(): Promise<void> {}
