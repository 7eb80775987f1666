export { disableCalendarSync as removeExportedCalendar } from './calendarExport';
