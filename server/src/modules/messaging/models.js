import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { ARRAY, BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const Thread = defineTable('threads', {
  kind: TEXT,
  type: TEXT,
  key: TEXT,
  name: TEXT,
  customerId: UUID,
  roles: ARRAY(TEXT),
  userIds: ARRAY(UUID),
  creatorId: UUID,
  lastSeq: INTEGER,
  revision: INTEGER,
  previewSeq: INTEGER,
  activeAt: DATE,
  alertsQueued: BOOLEAN,
  inboundSeq: INTEGER,
  officeReadSeq: INTEGER,
  needsReply: BOOLEAN,
  emailAt: DATE,
  emailedSeq: INTEGER,
});

export const Message = defineTable('messages', {
  threadId: UUID,
  seq: INTEGER,
  revision: INTEGER,
  kind: TEXT,
  senderId: UUID,
  text: TEXT,
  searchText: TEXT,
  photoPath: TEXT,
  channel: TEXT,
  deliveryIds: ARRAY(UUID),
  replyToId: UUID,
  mentionIds: ARRAY(UUID),
  reactions: JSONB,
  awaitingIds: ARRAY(UUID),
  acknowledgedIds: ARRAY(UUID),
  details: JSONB,
  pinnedAt: DATE,
  editedAt: DATE,
  deletedAt: DATE,
});

export const Reader = defineTable('thread_readers', {
  threadId: UUID,
  userId: UUID,
  readSeq: INTEGER,
  muted: BOOLEAN,
});

export const SavedReply = defineTable('saved_replies', {
  title: TEXT,
  text: TEXT,
});
