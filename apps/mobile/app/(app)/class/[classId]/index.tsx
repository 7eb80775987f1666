export { ClassDetailScreen as default } from '../../../../src/features/classDetail/ClassDetailScreen';
