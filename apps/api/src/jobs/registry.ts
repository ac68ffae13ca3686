import { autoDescribeJob } from "@/api/domains/describing/auto-describe-job";
import { describeLotsJob } from "@/api/domains/describing/describe-lots-job";
import { attachUploadsJob } from "@/api/domains/library/attach-uploads-job";
import { pruneRecordsJob } from "@/api/domains/sync/prune-records-job";

import type { Job } from "./job";

export const JOBS: Job<never>[] = [
  attachUploadsJob,
  autoDescribeJob,
  describeLotsJob,
  pruneRecordsJob,
];
