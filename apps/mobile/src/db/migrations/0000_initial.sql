CREATE TABLE `chatMessages` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`threadId` text NOT NULL,
	`role` text NOT NULL,
	`replyToId` text,
	`text` text NOT NULL,
	`isCovered` integer,
	`citations` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `chatMessagesByThread` ON `chatMessages` (`threadId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `chatThreads` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`classId` text,
	`title` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `courseCalendars` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`events` text NOT NULL,
	`reviewedEvents` text NOT NULL,
	`courseMatches` text NOT NULL,
	`changeCount` integer NOT NULL,
	`checkedAt` text NOT NULL,
	`errorCode` text
);
--> statement-breakpoint
CREATE TABLE `deviceValues` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `examRuns` (
	`studySetId` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`startedAt` text NOT NULL,
	`endsAt` text NOT NULL,
	`questionIndex` integer NOT NULL,
	`responses` text NOT NULL,
	`result` text
);
--> statement-breakpoint
CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`classId` text NOT NULL,
	`kind` text NOT NULL,
	`fileName` text NOT NULL,
	`mimeType` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`partCount` integer NOT NULL,
	`durationSec` integer,
	`status` text NOT NULL,
	`stage` text,
	`progress` real,
	`error` text,
	`deadlineCount` integer,
	`reviewedAt` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `classes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`termId` text NOT NULL,
	`name` text NOT NULL,
	`code` text,
	`color` text NOT NULL,
	`meetings` text NOT NULL,
	`targetGradePct` real,
	`isActive` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`classId` text NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`dueAt` text,
	`weightPct` real,
	`estHours` real NOT NULL,
	`status` text NOT NULL,
	`reminderOffsetsMin` text,
	`source` text NOT NULL,
	`sourceTitle` text,
	`calendarUid` text,
	`scoreEarned` real,
	`scorePossible` real,
	`materialIds` text
);
--> statement-breakpoint
CREATE INDEX `itemsByClass` ON `items` (`classId`,`status`,`dueAt`);--> statement-breakpoint
CREATE INDEX `itemsByDueAt` ON `items` (`dueAt`);--> statement-breakpoint
CREATE INDEX `openItemsByDueAt` ON `items` (`dueAt`,`classId`) WHERE status <> 'done';--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`availableMinutes` text NOT NULL,
	`preferredStartTime` text NOT NULL,
	`reminderOffsetsMin` text,
	`examReminderOffsetsMin` text
);
--> statement-breakpoint
CREATE TABLE `studyBlocks` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`classId` text NOT NULL,
	`itemId` text,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`topicIds` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `studyBlocksByStart` ON `studyBlocks` (`start`);--> statement-breakpoint
CREATE INDEX `studyBlocksByItem` ON `studyBlocks` (`itemId`);--> statement-breakpoint
CREATE TABLE `terms` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`classId` text NOT NULL,
	`topicId` text,
	`questionId` text,
	`cardId` text,
	`correct` integer NOT NULL,
	`grade` text,
	`answeredAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attemptsByTopic` ON `attempts` (`topicId`,`answeredAt`);--> statement-breakpoint
CREATE TABLE `cards` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`classId` text NOT NULL,
	`studySetId` text NOT NULL,
	`topicId` text,
	`sortIndex` integer NOT NULL,
	`citation` text,
	`front` text NOT NULL,
	`back` text NOT NULL,
	`ease` real NOT NULL,
	`intervalDays` integer NOT NULL,
	`dueAt` text NOT NULL,
	`firstReviewedAt` text
);
--> statement-breakpoint
CREATE INDEX `cardsByStudySet` ON `cards` (`studySetId`,`firstReviewedAt`,`dueAt`);--> statement-breakpoint
CREATE INDEX `cardsByDueAt` ON `cards` (`classId`,`dueAt`,`firstReviewedAt`) WHERE "cards"."firstReviewedAt" is not null;--> statement-breakpoint
CREATE INDEX `cardsByFirstReview` ON `cards` (`classId`,`firstReviewedAt`);--> statement-breakpoint
CREATE INDEX `cardsByTopic` ON `cards` (`topicId`);--> statement-breakpoint
CREATE INDEX `cardsByMaterial` ON `cards` (`classId`,citation ->> 'materialId',`topicId`);--> statement-breakpoint
CREATE TABLE `questions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`classId` text NOT NULL,
	`studySetId` text NOT NULL,
	`topicId` text,
	`sortIndex` integer NOT NULL,
	`citation` text,
	`kind` text NOT NULL,
	`prompt` text NOT NULL,
	`choices` text,
	`answer` text NOT NULL,
	`explanation` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `questionsByStudySet` ON `questions` (`studySetId`);--> statement-breakpoint
CREATE INDEX `questionsByTopic` ON `questions` (`topicId`);--> statement-breakpoint
CREATE INDEX `questionsByMaterial` ON `questions` (`classId`,citation ->> 'materialId',`topicId`);--> statement-breakpoint
CREATE TABLE `studySessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`classId` text NOT NULL,
	`studySetId` text,
	`startedAt` text NOT NULL,
	`durationSec` integer NOT NULL,
	`scorePct` real
);
--> statement-breakpoint
CREATE INDEX `studySessionsByStart` ON `studySessions` (`startedAt`);--> statement-breakpoint
CREATE INDEX `studySessionsByStudySet` ON `studySessions` (`studySetId`,`scorePct`);--> statement-breakpoint
CREATE TABLE `studySets` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`classId` text NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`sourceMaterialIds` text NOT NULL,
	`status` text NOT NULL,
	`error` text,
	`content` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `topicMastery` (
	`topicId` text PRIMARY KEY NOT NULL,
	`mastery` real NOT NULL,
	`attemptCount` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `topicMasteryByMastery` ON `topicMastery` (`mastery`);--> statement-breakpoint
CREATE TABLE `topics` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`classId` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`recordId` text NOT NULL,
	`tableName` text NOT NULL,
	`record` text NOT NULL,
	`rejectionCode` text,
	PRIMARY KEY(`recordId`, `tableName`)
);
--> statement-breakpoint
CREATE TABLE `syncState` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` integer NOT NULL,
	`clockOffsetMs` integer NOT NULL,
	`hasCompletedPull` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `uploads` (
	`id` text PRIMARY KEY NOT NULL,
	`classId` text NOT NULL,
	`kind` text NOT NULL,
	`fileName` text NOT NULL,
	`mimeType` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`partCount` integer NOT NULL,
	`durationSec` real,
	`createdAt` text NOT NULL,
	`status` text NOT NULL,
	`capturePath` text,
	`sentPartCount` integer DEFAULT 0 NOT NULL,
	`failureCount` integer DEFAULT 0 NOT NULL,
	`retryAt` text,
	`error` text
);
