import { deleteCompanyMediaJob } from "@/api/domains/accounts/delete-company";
import { sendResetLinkJob } from "@/api/domains/accounts/password-reset";
import { autoDescribeJob } from "@/api/domains/describing/auto-describe-job";
import { describeLotsJob } from "@/api/domains/describing/describe-lots-job";
import { prepareImagesJob } from "@/api/domains/exports/prepare-images-job";
import { importJob } from "@/api/domains/imports/import-job";
import { deleteStagedFilesJob } from "@/api/domains/imports/staging";
import { attachUploadsJob } from "@/api/domains/library/attach-uploads-job";
import {
  deleteImagesJob,
  purgeDeletedJob,
} from "@/api/domains/purge/purge-job";
import { pruneRecordsJob } from "@/api/domains/sync/prune-records-job";
import { sendInviteJob } from "@/api/domains/team/send-invite-job";
import { sweepImagesJob } from "@/api/images/sweep-images-job";

import type { Job } from "./job";

export const JOBS: Job<never>[] = [
  attachUploadsJob,
  autoDescribeJob,
  deleteCompanyMediaJob,
  deleteImagesJob,
  deleteStagedFilesJob,
  describeLotsJob,
  importJob,
  prepareImagesJob,
  pruneRecordsJob,
  purgeDeletedJob,
  sendInviteJob,
  sendResetLinkJob,
  sweepImagesJob,
];
