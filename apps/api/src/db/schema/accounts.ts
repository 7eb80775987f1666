import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const TIERS = ['free', 'premium'] as const;
export type Tier = (typeof TIERS)[number];

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  displayName: text(),
  timeZone: text().notNull().default('UTC'),
  tier: text({ enum: TIERS }).notNull().default('free'),
  tierExpiresAt: instant(),
  /** The highest `version` assigned to any of the account's synced rows. */
  syncVersion: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: instant().notNull(),
});
export type User = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().primaryKey(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** The table that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
