import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createReferenceColumn, instant } from './columns.js';

export const users = pgTable('users', {
  id: createIdColumn(),
  authSubject: uuid().notNull().defaultRandom(),
  // Null once the account is deleted.
  email: text().unique(),
  displayName: text().notNull(),
  phone: text(),
  passwordHash: text(),
  emailVerifiedAt: instant(),
  alertSettings: jsonb().notNull(),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: createReferenceColumn(users).notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    signInMethod: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
