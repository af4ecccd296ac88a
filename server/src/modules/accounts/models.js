import { DataTypes } from 'sequelize';

import { defineSharedTable, defineTable } from '#platform';

const { BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const Company = defineSharedTable('companies', {
  name: TEXT,
  slug: TEXT,
  timeZone: TEXT,
  currency: TEXT,
  ownerId: UUID,
  email: TEXT,
  phone: TEXT,
  postalAddress: TEXT,
  logoPath: TEXT,
  depot: JSONB,
});

/** One person in one role at one company. Its id is their `userId`. */
export const Login = defineTable('logins', {
  role: TEXT,
  name: TEXT,
  email: TEXT,
  passwordHash: TEXT,
  language: TEXT,
  customerId: UUID,
  label: TEXT,
  active: BOOLEAN,
});

export const Member = defineTable('members', {
  userId: UUID,
  role: TEXT,
  name: TEXT,
  email: TEXT,
  phone: TEXT,
  truckName: TEXT,
  shiftStartedAt: DATE,
  active: BOOLEAN,
});

export const Device = defineTable('devices', {
  userId: UUID,
  userAgent: TEXT,
  tokenHash: TEXT,
  previousHash: TEXT,
  generation: INTEGER,
  usedGeneration: INTEGER,
  lastSeenAt: DATE,
});

export const Invite = defineTable('invites', {
  name: TEXT,
  email: TEXT,
  role: TEXT,
  tokenHash: TEXT,
  expiresAt: DATE,
});

export const EmailedCode = defineSharedTable('emailed_codes', {
  email: TEXT,
  codeHash: TEXT,
  expiresAt: DATE,
});

export const SignInLink = defineTable('sign_in_links', {
  userId: UUID,
  tokenHash: TEXT,
  next: TEXT,
  expiresAt: DATE,
});
