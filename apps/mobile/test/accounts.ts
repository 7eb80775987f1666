import type { Account, Limits, Tier } from '../src/api/generatedApi';
import { TEST_TIME_ZONE } from './records';

const free: Limits = {
  maxActiveClasses: 2,
  tutorMessagesPerDay: 10,
  studySetTypes: ['flashcards', 'questions', 'summary'],
  reminderOffsetsMin: [1440],
  examReminderOffsetsMin: [1440],
  hasCustomReminders: false,
  hasStudyPlan: false,
  hasCalendarSync: false,
  jobPriority: 0,
  maxFileBytes: 50 * 1024 ** 2,
  maxRecordingSec: 10_800,
  maxTutorMessageLength: 4000,
  maxPushRecords: 1000,
};
const premium: Limits = {
  ...free,
  maxActiveClasses: 7,
  tutorMessagesPerDay: null,
  studySetTypes: [...free.studySetTypes, 'practice_exam', 'guide', 'drill'],
  reminderOffsetsMin: [4320, 1440],
  examReminderOffsetsMin: [4320, 1440, 120],
  hasCustomReminders: true,
  hasStudyPlan: true,
  hasCalendarSync: true,
  jobPriority: 1,
};
const limitsByTier = { free, premium };

export function buildAccount(tier: Tier = 'free', fields: Partial<Account> = {}): Account {
  return {
    id: crypto.randomUUID(),
    email: 'ada@example.com',
    displayName: null,
    timeZone: TEST_TIME_ZONE,
    hasPassword: false,
    tier,
    tierExpiresAt: null,
    limits: limitsByTier[tier],
    limitsByTier,
    capabilities: { engine: 'extractive', transcription: true },
    ...fields,
  };
}
