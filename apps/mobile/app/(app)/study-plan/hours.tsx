export { AvailabilityScreen as default } from '../../../src/features/studyPlan/AvailabilityScreen';
