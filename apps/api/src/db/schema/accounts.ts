import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";

import type { Member } from "@lotwright/core/entities/member";
import type { Currency } from "@lotwright/core/money";
import { type Role, roleSchema } from "@lotwright/core/permissions";

import {
  buildEnumCheck,
  creationColumns,
  isoTimestamp,
  syncedColumns,
} from "./columns";

export const companies = pgTable("companies", {
  ...syncedColumns,
  ...creationColumns,
  // Equal to `id`, so that every synced table is scoped by the same column.
  companyId: uuid().notNull().generatedAlwaysAs(sql`id`),
  name: text().notNull(),
  currency: text().$type<Currency>().notNull().default("USD"),
  aiInstructions: text().notNull().default(""),
  /** The highest version given to any row of the company. */
  versionCounter: bigint({ mode: "number" }).notNull(),
  /** Identifies the last write. Unlike a version, it never recurs after a restore. */
  commitId: uuid().notNull().defaultRandom(),
  /** Changing it invalidates every cursor of the company. */
  syncEpoch: uuid().notNull().defaultRandom(),
});

/** Columns of every synced table that belongs to a company. */
export const companyRowColumns = {
  ...syncedColumns,
  companyId: uuid()
    .notNull()
    .references(() => companies.id, { onDelete: "cascade" }),
};

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  ...creationColumns,
  email: text().notNull().unique("users_email_unique"),
  passwordHash: text().notNull(),
});

export const members = pgTable(
  "members",
  {
    ...companyRowColumns,
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    email: text().notNull(),
    name: text().notNull(),
    role: text().$type<Role>().notNull(),
    status: text().$type<Member["status"]>().notNull(),
    invitedAt: isoTimestamp().notNull().default(sql`now()`),
    inviteSentAt: isoTimestamp(),
    inviteError: text(),
  },
  table => [
    index("members_pull_index").on(table.companyId, table.version),
    uniqueIndex("members_active_user_unique")
      .on(table.userId)
      .where(sql`${table.status} = 'active'`),
    check("members_role_check", buildEnumCheck(table.role, roleSchema.options)),
  ],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...creationColumns,
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: "cascade" }),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    signingSecret: text().notNull(),
  },
  table => [index("sessions_member_index").on(table.memberId)],
);

/** The column names and order are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
