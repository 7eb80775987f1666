import type { Tier, User } from '../../db/schema/accounts';
import type { Dependencies } from '../../dependencies';
import { STUDY_SET_TYPES } from '../../engines/studyEngine';
import type { Account, Limits } from './account.schemas';

const HOUR_MINUTES = 60;

export const SIZE_LIMITS = {
  maxFileBytes: 50 * 1024 ** 2,
  maxRecordingSec: 3 * 3600,
  maxTutorMessageLength: 4000,
  maxPushRecords: 1000,
};

const LIMITS_BY_TIER: Record<Tier, Limits> = {
  free: {
    ...SIZE_LIMITS,
    maxActiveClasses: 2,
    tutorMessagesPerDay: 10,
    studySetTypes: ['flashcards', 'questions', 'summary'],
    reminderOffsetsMin: [24 * HOUR_MINUTES],
    examReminderOffsetsMin: [24 * HOUR_MINUTES],
    hasCustomReminders: false,
    hasStudyPlan: false,
    hasCalendarSync: false,
    jobPriority: 0,
  },
  premium: {
    ...SIZE_LIMITS,
    maxActiveClasses: 7,
    tutorMessagesPerDay: null,
    studySetTypes: [...STUDY_SET_TYPES],
    reminderOffsetsMin: [72 * HOUR_MINUTES, 24 * HOUR_MINUTES],
    examReminderOffsetsMin: [72 * HOUR_MINUTES, 24 * HOUR_MINUTES, 2 * HOUR_MINUTES],
    hasCustomReminders: true,
    hasStudyPlan: true,
    hasCalendarSync: true,
    jobPriority: 1,
  },
};

function getEffectiveTier(user: User, currentTime: Date): Tier {
  const hasExpired = user.tierExpiresAt !== null && new Date(user.tierExpiresAt) <= currentTime;
  return hasExpired ? 'free' : user.tier;
}

export function getLimits(user: User, currentTime: Date): Limits {
  return LIMITS_BY_TIER[getEffectiveTier(user, currentTime)];
}

export function describeAccount(
  { config, getCurrentTime, transcriber }: Dependencies,
  user: User,
): Account {
  const tier = getEffectiveTier(user, getCurrentTime());
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    timeZone: user.timeZone,
    hasPassword: user.passwordHash !== null,
    tier,
    tierExpiresAt: user.tierExpiresAt,
    limits: LIMITS_BY_TIER[tier],
    limitsByTier: LIMITS_BY_TIER,
    capabilities: {
      engine: config.LLM_BASE_URL ? 'llm' : 'extractive',
      transcription: transcriber !== null,
    },
  };
}
