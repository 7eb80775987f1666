export const courseCalendar = {};
