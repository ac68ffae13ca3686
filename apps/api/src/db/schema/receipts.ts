import { jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { members } from "./accounts";
import { creationColumns } from "./columns";

/** The stored result of each write that carried an Idempotency-Key. */
export const receipts = pgTable(
  "receipts",
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: "cascade" }),
    key: text().notNull(),
    result: jsonb(),
    ...creationColumns,
  },
  table => [primaryKey({ columns: [table.memberId, table.key] })],
);
