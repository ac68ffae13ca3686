import type pg from "pg";

import type { Database } from "./db/connection";
import type { Services } from "./services";

/** What request handlers, jobs and sockets share in one server process. */
export type ServerContext = Services & { database: Database; pool: pg.Pool };
