export { CourseCalendarsScreen as default } from '../../../src/features/courseCalendar/CourseCalendarsScreen';
