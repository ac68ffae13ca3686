import { describeLotJob } from "@/api/domains/describing/describe-lot-job";
import { pruneRecordsJob } from "@/api/domains/sync/prune-records-job";

import type { Job } from "./job";

export const JOBS: Job<never>[] = [describeLotJob, pruneRecordsJob];
