export const calendarSync = {};
