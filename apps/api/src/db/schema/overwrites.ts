import { index, jsonb, pgTable, uuid } from "drizzle-orm/pg-core";

import type { Overwrite } from "@lotwright/core/realtime";

import { members } from "./accounts";
import { creationColumns } from "./columns";

/** Notices for overwritten members, kept until one of their devices acknowledges. */
export const overwrites = pgTable(
  "overwrites",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...creationColumns,
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: "cascade" }),
    overwrite: jsonb().$type<Overwrite>().notNull(),
  },
  table => [index("overwrites_member_index").on(table.memberId)],
);
