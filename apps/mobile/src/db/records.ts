import type { PulledChanges } from '../api/generatedApi';

/** The stored form of each synced table's record, derived from the API's types. */
export type LocalRecords = {
  [Name in keyof PulledChanges]-?: Omit<NonNullable<PulledChanges[Name]>[number], 'deletedAt'>;
};

export type TableName = keyof LocalRecords;

/** A record of any table, as it is pushed and pulled. */
export interface RemoteRecord {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  [field: string]: unknown;
}

export type Term = LocalRecords['terms'];
export type Preferences = LocalRecords['preferences'];
export type ClassRecord = LocalRecords['classes'];
export type Material = LocalRecords['materials'];
export type Item = LocalRecords['items'];
export type StudySet = LocalRecords['studySets'];
export type Flashcard = LocalRecords['cards'];
export type Question = LocalRecords['questions'];
export type Attempt = LocalRecords['attempts'];
export type StudySession = LocalRecords['studySessions'];
export type StudyBlock = LocalRecords['studyBlocks'];
export type ChatThread = LocalRecords['chatThreads'];
export type ChatMessage = LocalRecords['chatMessages'];
