import { pgTable, uuid } from "drizzle-orm/pg-core";

import { creationColumns } from "./columns";

/**
 * The former values of `companies.commitId`. A cursor that names any other
 * commit was issued after the backup that this database was restored from.
 */
export const pastCommits = pgTable("past_commits", {
  id: uuid().primaryKey(),
  ...creationColumns,
});
