export { CalendarReviewScreen as default } from '../../../src/features/courseCalendar/CalendarReviewScreen';
