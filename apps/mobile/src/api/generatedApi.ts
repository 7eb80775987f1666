import { remoteApi as api } from './remoteApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/magic`, method: 'POST', body: queryArg.body }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/verify`, method: 'POST', body: queryArg.body }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.body }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    setPassword: build.mutation<SetPasswordApiResponse, SetPasswordApiArg>({
      query: (queryArg) => ({ url: `/me/password`, method: 'PUT', body: queryArg.body }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
      query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.body }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    setActiveClasses: build.mutation<SetActiveClassesApiResponse, SetActiveClassesApiArg>({
      query: (queryArg) => ({ url: `/me/active-classes`, method: 'PUT', body: queryArg.body }),
    }),
    submitReceipt: build.mutation<SubmitReceiptApiResponse, SubmitReceiptApiArg>({
      query: (queryArg) => ({ url: `/billing/receipts`, method: 'POST', body: queryArg.body }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/me/export` }),
    }),
    pushChanges: build.mutation<PushChangesApiResponse, PushChangesApiArg>({
      query: (queryArg) => ({ url: `/sync`, method: 'POST', body: queryArg.body }),
    }),
    pullChanges: build.mutation<PullChangesApiResponse, PullChangesApiArg>({
      query: (queryArg) => ({
        url: `/sync`,
        method: 'GET',
        params: {
          since: queryArg.since,
        },
      }),
    }),
    createMaterial: build.mutation<CreateMaterialApiResponse, CreateMaterialApiArg>({
      query: (queryArg) => ({ url: `/materials`, method: 'POST', body: queryArg.newMaterial }),
    }),
    uploadMaterialFile: build.mutation<UploadMaterialFileApiResponse, UploadMaterialFileApiArg>({
      query: (queryArg) => ({
        url: `/materials/${queryArg.id}/file`,
        method: 'PUT',
        body: queryArg.body,
        params: {
          partIndex: queryArg.partIndex,
        },
      }),
    }),
    downloadMaterialFile: build.query<DownloadMaterialFileApiResponse, DownloadMaterialFileApiArg>({
      query: (queryArg) => ({
        url: `/materials/${queryArg.id}/file`,
        params: {
          partIndex: queryArg.partIndex,
        },
      }),
    }),
    getMaterial: build.query<GetMaterialApiResponse, GetMaterialApiArg>({
      query: (queryArg) => ({ url: `/materials/${queryArg.id}` }),
    }),
    getPassages: build.query<GetPassagesApiResponse, GetPassagesApiArg>({
      query: (queryArg) => ({ url: `/materials/${queryArg.id}/passages` }),
    }),
    retryMaterial: build.mutation<RetryMaterialApiResponse, RetryMaterialApiArg>({
      query: (queryArg) => ({ url: `/materials/${queryArg.id}/retry`, method: 'POST' }),
    }),
    getSyllabus: build.query<GetSyllabusApiResponse, GetSyllabusApiArg>({
      query: (queryArg) => ({ url: `/materials/${queryArg.id}/syllabus` }),
    }),
    createStudySet: build.mutation<CreateStudySetApiResponse, CreateStudySetApiArg>({
      query: (queryArg) => ({ url: `/study-sets`, method: 'POST', body: queryArg.newStudySet }),
    }),
    getStudySet: build.query<GetStudySetApiResponse, GetStudySetApiArg>({
      query: (queryArg) => ({ url: `/study-sets/${queryArg.id}` }),
    }),
    retryStudySet: build.mutation<RetryStudySetApiResponse, RetryStudySetApiArg>({
      query: (queryArg) => ({ url: `/study-sets/${queryArg.id}/retry`, method: 'POST' }),
    }),
    sendTutorMessage: build.mutation<SendTutorMessageApiResponse, SendTutorMessageApiArg>({
      query: (queryArg) => ({
        url: `/tutor/messages`,
        method: 'POST',
        body: queryArg.tutorMessage,
      }),
    }),
    getTutorUsage: build.query<GetTutorUsageApiResponse, GetTutorUsageApiArg>({
      query: () => ({ url: `/tutor/usage` }),
    }),
    getTutorStarters: build.query<GetTutorStartersApiResponse, GetTutorStartersApiArg>({
      query: (queryArg) => ({
        url: `/tutor/starters`,
        params: {
          classId: queryArg.classId,
        },
      }),
    }),
    searchPassages: build.query<SearchPassagesApiResponse, SearchPassagesApiArg>({
      query: (queryArg) => ({
        url: `/search`,
        params: {
          classId: queryArg.classId,
          text: queryArg.text,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Success */ {
  status: string;
};
export type GetHealthApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  body: {
    email: string;
  };
};
export type VerifyCodeApiResponse = /** status 200 Success */ SignInResult;
export type VerifyCodeApiArg = {
  body: {
    email: string;
    code: string;
  };
};
export type LogInApiResponse = /** status 200 Success */ SignInResult;
export type LogInApiArg = {
  body: {
    email: string;
    password: string;
  };
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type SetPasswordApiResponse = unknown;
export type SetPasswordApiArg = {
  body: {
    password: string;
  };
};
export type GetAccountApiResponse = /** status 200 Success */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Success */ Account;
export type UpdateAccountApiArg = {
  body: {
    timeZone?: string;
    displayName?: string | null;
  };
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type SetActiveClassesApiResponse = unknown;
export type SetActiveClassesApiArg = {
  body: {
    classIds: string[];
  };
};
export type SubmitReceiptApiResponse = /** status 200 Success */ Account;
export type SubmitReceiptApiArg = {
  body: {
    receipt: string;
  };
};
export type ExportAccountApiResponse = /** status 200 Success */ Blob;
export type ExportAccountApiArg = void;
export type PushChangesApiResponse = /** status 200 Success */ {
  rejected: Rejection[];
};
export type PushChangesApiArg = {
  body: {
    changes: PushedChanges;
  };
};
export type PullChangesApiResponse = /** status 200 Success */ PullResponse;
export type PullChangesApiArg = {
  since?: number;
};
export type CreateMaterialApiResponse = /** status 200 Success */ MaterialRecord;
export type CreateMaterialApiArg = {
  newMaterial: NewMaterial;
};
export type UploadMaterialFileApiResponse = /** status 200 Success */ MaterialRecord;
export type UploadMaterialFileApiArg = {
  id: string;
  partIndex?: number;
  body: Blob;
};
export type DownloadMaterialFileApiResponse = /** status 200 Success */ Blob;
export type DownloadMaterialFileApiArg = {
  id: string;
  partIndex?: number;
};
export type GetMaterialApiResponse = /** status 200 Success */ MaterialRecord;
export type GetMaterialApiArg = {
  id: string;
};
export type GetPassagesApiResponse = /** status 200 Success */ MaterialContent;
export type GetPassagesApiArg = {
  id: string;
};
export type RetryMaterialApiResponse = /** status 200 Success */ MaterialRecord;
export type RetryMaterialApiArg = {
  id: string;
};
export type GetSyllabusApiResponse = /** status 200 Success */ Syllabus;
export type GetSyllabusApiArg = {
  id: string;
};
export type CreateStudySetApiResponse = /** status 200 Success */ StudySetRecord;
export type CreateStudySetApiArg = {
  newStudySet: NewStudySet;
};
export type GetStudySetApiResponse = /** status 200 Success */ StudySetDetail;
export type GetStudySetApiArg = {
  id: string;
};
export type RetryStudySetApiResponse = /** status 200 Success */ StudySetRecord;
export type RetryStudySetApiArg = {
  id: string;
};
export type SendTutorMessageApiResponse =
  /** status 200 Success */ TutorDeltaEvent | TutorDoneEvent | TutorErrorEvent;
export type SendTutorMessageApiArg = {
  tutorMessage: TutorMessage;
};
export type GetTutorUsageApiResponse = /** status 200 Success */ TutorUsage;
export type GetTutorUsageApiArg = void;
export type GetTutorStartersApiResponse = /** status 200 Success */ TutorStarters;
export type GetTutorStartersApiArg = {
  /** Omitted for all active classes. */
  classId?: string;
};
export type SearchPassagesApiResponse = /** status 200 Success */ SearchResults;
export type SearchPassagesApiArg = {
  /** Omitted for all active classes. */
  classId?: string;
  text: string;
};
export type ErrorCode =
  | 'invalid_request'
  | 'invalid_code'
  | 'invalid_credentials'
  | 'invalid_receipt'
  | 'unauthorized'
  | 'class_limit_reached'
  | 'class_read_only'
  | 'premium_required'
  | 'tutor_limit_reached'
  | 'storage_limit_reached'
  | 'not_found'
  | 'parent_deleted'
  | 'material_not_ready'
  | 'request_too_large'
  | 'file_too_large'
  | 'file_unsupported'
  | 'file_empty'
  | 'file_encrypted'
  | 'message_too_long'
  | 'too_many_records'
  | 'rate_limited'
  | 'too_many_jobs'
  | 'internal_error'
  | 'billing_unavailable'
  | 'engine_unavailable'
  | 'mail_unavailable';
export type ErrorResponse = {
  error: {
    code: ErrorCode;
    message: string;
  };
};
export type Tier = 'free' | 'premium';
export type StudySetType =
  'flashcards' | 'questions' | 'summary' | 'practice_exam' | 'guide' | 'drill';
export type Limits = {
  maxActiveClasses: number;
  /** Null means unlimited. */
  tutorMessagesPerDay: number | null;
  studySetTypes: StudySetType[];
  reminderOffsetsMin: number[];
  examReminderOffsetsMin: number[];
  hasCustomReminders: boolean;
  hasStudyPlan: boolean;
  hasCalendarSync: boolean;
  jobPriority: number;
  maxFileBytes: number;
  maxRecordingSec: number;
  maxTutorMessageLength: number;
  maxPushRecords: number;
};
export type Account = {
  id: string;
  email: string;
  displayName: string | null;
  timeZone: string;
  hasPassword: boolean;
  tier: Tier;
  tierExpiresAt: string | null;
  limits: Limits;
  limitsByTier: {
    free: Limits;
    premium: Limits;
  };
  capabilities: {
    engine: 'extractive' | 'llm';
    transcription: boolean;
  };
};
export type SignInResult = {
  token: string;
  user: Account;
};
export type Rejection = {
  table:
    | 'terms'
    | 'preferences'
    | 'classes'
    | 'materials'
    | 'items'
    | 'topics'
    | 'studySets'
    | 'cards'
    | 'questions'
    | 'attempts'
    | 'studySessions'
    | 'studyBlocks'
    | 'chatThreads'
    | 'chatMessages';
  id: string;
  code: ErrorCode;
  message?: string;
};
export type TermRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  name: string;
  startDate: string;
  endDate: string;
};
export type PreferencesRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  /** Study minutes by weekday, from Sunday. */
  availableMinutes: number[];
  preferredStartTime: string;
  /** Minutes before the deadline. Null means the default. */
  reminderOffsetsMin: number[] | null;
  /** Minutes before the deadline. Null means the default. */
  examReminderOffsetsMin: number[] | null;
};
export type Meeting = {
  /** 0 is Sunday. */
  weekday: number;
  start: string;
  end: string;
};
export type ItemType = 'assignment' | 'exam' | 'quiz' | 'reading' | 'other';
export type ItemStatus = 'todo' | 'in_progress' | 'done';
export type TopicRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  name: string;
};
export type SourceLocation = {
  kind: 'page' | 'slide' | 'time';
  value: number;
};
export type Citation = {
  materialId: string;
  passageId: string;
  location: SourceLocation | null;
  snippet: string;
};
export type CardRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  studySetId: string;
  topicId: string | null;
  sortIndex: number;
  citation: Citation | null;
  front: string;
  back: string;
  ease: number;
  intervalDays: number;
  dueAt: string;
  /** Null while the card is new. */
  firstReviewedAt: string | null;
};
export type CardGrade = 'again' | 'hard' | 'good' | 'easy';
export type AttemptRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  topicId: string | null;
  questionId: string | null;
  cardId: string | null;
  correct: boolean;
  grade: CardGrade | null;
  answeredAt: string;
};
export type StudySessionRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  studySetId: string | null;
  startedAt: string;
  durationSec: number;
  /** Set for a completed quiz or exam. */
  scorePct: number | null;
};
export type StudyBlockRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  itemId: string | null;
  start: string;
  end: string;
  topicIds: string[];
  status: 'planned' | 'done' | 'skipped';
};
export type PushedChanges = {
  terms?: TermRecord[];
  preferences?: PreferencesRecord[];
  classes?: {
    id: string;
    updatedAt: string;
    deletedAt: string | null;
    termId: string;
    name: string;
    code: string | null;
    color: string;
    meetings: Meeting[];
    targetGradePct?: number | null;
  }[];
  materials?: {
    id: string;
    updatedAt: string;
    deletedAt: string | null;
    fileName: string;
    /** When a syllabus's items were confirmed. */
    reviewedAt: string | null;
  }[];
  items?: {
    id: string;
    updatedAt: string;
    deletedAt: string | null;
    classId: string;
    title: string;
    type: ItemType;
    dueAt: string | null;
    weightPct: number | null;
    estHours: number;
    status: ItemStatus;
    /** Minutes before the deadline. Null means the default. */
    reminderOffsetsMin: number[] | null;
    source: 'manual' | 'syllabus' | 'calendar';
    /** The title at import, which matches a renamed item to a revised source. */
    sourceTitle?: string | null;
    /** Identifies the event of an imported course calendar. */
    calendarUid?: string | null;
    scoreEarned?: number | null;
    /** Null means that scoreEarned is a percentage. */
    scorePossible?: number | null;
    /** The materials that an exam covers. Null means the default. */
    materialIds?: string[] | null;
  }[];
  topics?: TopicRecord[];
  studySets?: {
    id: string;
    updatedAt: string;
    deletedAt: string | null;
    classId: string;
    title: string;
    createdAt: string;
  }[];
  cards?: CardRecord[];
  attempts?: AttemptRecord[];
  studySessions?: StudySessionRecord[];
  studyBlocks?: StudyBlockRecord[];
  chatThreads?: {
    id: string;
    updatedAt: string;
    deletedAt: string | null;
  }[];
};
export type TermRecordOutput = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  name: string;
  startDate: string;
  endDate: string;
};
export type PreferencesRecordOutput = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  /** Study minutes by weekday, from Sunday. */
  availableMinutes: number[];
  preferredStartTime: string;
  /** Minutes before the deadline. Null means the default. */
  reminderOffsetsMin: number[] | null;
  /** Minutes before the deadline. Null means the default. */
  examReminderOffsetsMin: number[] | null;
};
export type ClassRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  termId: string;
  name: string;
  code: string | null;
  color: string;
  meetings: Meeting[];
  targetGradePct: number | null;
  isActive: boolean;
};
export type MaterialKind = 'syllabus' | 'notes' | 'slides' | 'guide' | 'recording' | 'other';
export type MaterialStage = 'extracting' | 'recognizing' | 'transcribing' | 'parsing_syllabus';
export type MaterialError =
  | 'file_empty'
  | 'file_too_large'
  | 'file_encrypted'
  | 'file_unsupported'
  | 'file_corrupt'
  | 'no_text'
  | 'too_many_pages'
  | 'too_many_scanned_pages'
  | 'image_too_large'
  | 'unpacked_too_large'
  | 'too_complex'
  | 'transcription_unavailable'
  | 'processing_failed';
export type MaterialRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  kind: MaterialKind;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** The number of files: photos, or pieces of a recording. */
  partCount: number;
  durationSec: number | null;
  status: 'queued' | 'uploading' | 'processing' | 'ready' | 'failed';
  stage: MaterialStage | null;
  /** The completed share of the stage, from 0 to 1. */
  progress: number | null;
  error: MaterialError | null;
  /** The number of items found in a syllabus. */
  deadlineCount: number | null;
  /** When a syllabus's items were confirmed. */
  reviewedAt: string | null;
  createdAt: string;
};
export type ItemRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  title: string;
  type: ItemType;
  dueAt: string | null;
  weightPct: number | null;
  estHours: number;
  status: ItemStatus;
  /** Minutes before the deadline. Null means the default. */
  reminderOffsetsMin: number[] | null;
  source: 'manual' | 'syllabus' | 'calendar';
  /** The title at import, which matches a renamed item to a revised source. */
  sourceTitle: string | null;
  /** Identifies the event of an imported course calendar. */
  calendarUid: string | null;
  scoreEarned: number | null;
  /** Null means that scoreEarned is a percentage. */
  scorePossible: number | null;
  /** The materials that an exam covers. Null means the default. */
  materialIds: string[] | null;
};
export type TopicRecordOutput = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  name: string;
};
export type StudySetError = 'insufficient_material' | 'generation_failed';
export type ContentSection = {
  heading: string;
  points: {
    text: string;
    citation: Citation;
  }[];
  keyTerms: {
    term: string;
    definition: string;
    citation: Citation;
  }[];
  selfChecks: {
    question: string;
    answer: string;
    citation: Citation;
  }[];
};
export type StudySetRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  type: StudySetType;
  title: string;
  sourceMaterialIds: string[];
  status: 'generating' | 'ready' | 'failed';
  error: StudySetError | null;
  content: ContentSection[] | null;
  createdAt: string;
};
export type CardRecordOutput = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  studySetId: string;
  topicId: string | null;
  sortIndex: number;
  citation: Citation | null;
  front: string;
  back: string;
  ease: number;
  intervalDays: number;
  dueAt: string;
  /** Null while the card is new. */
  firstReviewedAt: string | null;
};
export type QuestionRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  studySetId: string;
  topicId: string | null;
  sortIndex: number;
  citation: Citation | null;
  kind: 'mcq' | 'short';
  prompt: string;
  choices: string[] | null;
  answer: string;
  explanation: string;
};
export type AttemptRecordOutput = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  topicId: string | null;
  questionId: string | null;
  cardId: string | null;
  correct: boolean;
  grade: CardGrade | null;
  answeredAt: string;
};
export type StudySessionRecordOutput = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  studySetId: string | null;
  startedAt: string;
  durationSec: number;
  /** Set for a completed quiz or exam. */
  scorePct: number | null;
};
export type StudyBlockRecordOutput = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  itemId: string | null;
  start: string;
  end: string;
  topicIds: string[];
  status: 'planned' | 'done' | 'skipped';
};
export type ChatThreadRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string | null;
  title: string;
  createdAt: string;
};
export type ChatMessageRecord = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  threadId: string;
  role: 'user' | 'assistant';
  /** For an answer, the id of the question. */
  replyToId: string | null;
  text: string;
  isCovered: boolean | null;
  citations: Citation[];
  createdAt: string;
};
export type PulledChanges = {
  terms?: TermRecordOutput[];
  preferences?: PreferencesRecordOutput[];
  classes?: ClassRecord[];
  materials?: MaterialRecord[];
  items?: ItemRecord[];
  topics?: TopicRecordOutput[];
  studySets?: StudySetRecord[];
  cards?: CardRecordOutput[];
  questions?: QuestionRecord[];
  attempts?: AttemptRecordOutput[];
  studySessions?: StudySessionRecordOutput[];
  studyBlocks?: StudyBlockRecordOutput[];
  chatThreads?: ChatThreadRecord[];
  chatMessages?: ChatMessageRecord[];
};
export type PullResponse = {
  changes: PulledChanges;
  cursor: number;
  hasMore: boolean;
  serverTime: string;
  account: Account;
};
export type NewMaterial = {
  id: string;
  classId: string;
  kind: MaterialKind;
  fileName: string;
  sizeBytes: number;
  /** Replaced by the type that the uploaded bytes have. */
  mimeType?: string;
  durationSec?: number | null;
  /** The number of photos or audio files, 1 by default. sizeBytes is their total. */
  partCount?: number;
};
export type Block =
  | {
      type: 'heading';
      location: SourceLocation | null;
      level: number;
      text: string;
    }
  | {
      type: 'paragraph';
      location: SourceLocation | null;
      text: string;
      boldTerms: string[];
      isSpeakerNote?: boolean;
    }
  | {
      type: 'listItem';
      location: SourceLocation | null;
      text: string;
      boldTerms: string[];
      depth: number;
    }
  | {
      type: 'table';
      location: SourceLocation | null;
      rows: string[][];
    };
export type Passage = {
  id: string;
  /** The nearest heading at or before the passage. */
  heading: string | null;
  location: SourceLocation | null;
  text: string;
  /** All passages' blocks make up the whole document. */
  blocks: Block[];
};
export type MaterialPart = {
  partIndex: number;
  mimeType: string;
  fileExtension: string;
  sizeBytes: number;
  /** A transcript's times run on through the parts, in order. */
  durationSec: number | null;
};
export type MaterialContent = {
  passages: Passage[];
  parts: MaterialPart[];
};
export type SyllabusItem = {
  title: string;
  type: 'assignment' | 'exam' | 'quiz' | 'reading' | 'other';
  /** A date in the student's time zone. */
  dueDate: string | null;
  /** Null unless the syllabus states a time. */
  dueTime: string | null;
  weightPct: number | null;
  flags: ('needs_date' | 'outside_term' | 'weekday_mismatch' | 'inferred')[];
  citation: Citation;
};
export type Syllabus = {
  items: SyllabusItem[];
};
export type NewStudySet = {
  id: string;
  classId: string;
  type: StudySetType;
  sourceMaterialIds: string[];
  /** The maximum number of cards or questions. Flashcards default to every key term. */
  size?: number;
  /** Defaults to the sources' title. */
  title?: string;
  /** The topics of a drill. The other types ignore it. */
  topicIds?: string[];
};
export type StudySetDetail = {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  classId: string;
  type: StudySetType;
  title: string;
  sourceMaterialIds: string[];
  status: 'generating' | 'ready' | 'failed';
  error: StudySetError | null;
  content: ContentSection[] | null;
  createdAt: string;
  cards: CardRecordOutput[];
  questions: QuestionRecord[];
};
export type TutorDeltaEvent = {
  text: string;
};
export type TutorDoneEvent = {
  /** The id of the answer's message. */
  id: string;
  /** The final answer in Markdown. It replaces the deltas. */
  text: string;
  isCovered: boolean;
  citations: Citation[];
  /** Null when the tier has no limit. */
  remainingMessages: number | null;
};
export type TutorErrorEvent = {
  code: ErrorCode;
  message: string;
};
export type TutorMessage = {
  id: string;
  threadId: string;
  /** Null asks all active classes. */
  classId: string | null;
  text: string;
};
export type TutorUsage = {
  /** Today in the account's time zone. */
  date: string;
  usedMessages: number;
  /** Null when the tier has no limit. */
  remainingMessages: number | null;
};
export type TutorStarters = {
  starters: string[];
};
export type SearchResult = {
  heading: string | null;
  citation: Citation;
};
export type SearchResults = {
  results: SearchResult[];
};
export const {
  useGetHealthQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useLogInMutation,
  useLogOutMutation,
  useSetPasswordMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useSetActiveClassesMutation,
  useSubmitReceiptMutation,
  useExportAccountQuery,
  usePushChangesMutation,
  usePullChangesMutation,
  useCreateMaterialMutation,
  useUploadMaterialFileMutation,
  useDownloadMaterialFileQuery,
  useGetMaterialQuery,
  useGetPassagesQuery,
  useRetryMaterialMutation,
  useGetSyllabusQuery,
  useCreateStudySetMutation,
  useGetStudySetQuery,
  useRetryStudySetMutation,
  useSendTutorMessageMutation,
  useGetTutorUsageQuery,
  useGetTutorStartersQuery,
  useSearchPassagesQuery,
} = injectedRtkApi;
