import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { members, users } from "./accounts";
import { creationColumns } from "./columns";

export const inviteTokens = pgTable(
  "invite_tokens",
  {
    tokenHash: text().primaryKey(),
    ...creationColumns,
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: "cascade" }),
    status: text({ enum: ["open", "used", "revoked", "replaced"] })
      .notNull()
      .default("open"),
  },
  table => [index("invite_tokens_member_index").on(table.memberId)],
);

export const resetTokens = pgTable(
  "reset_tokens",
  {
    tokenHash: text().primaryKey(),
    ...creationColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  table => [index("reset_tokens_user_index").on(table.userId)],
);
