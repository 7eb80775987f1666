export { ChatHistoryScreen as default } from '../../src/features/tutor/ChatHistoryScreen';
