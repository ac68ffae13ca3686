import type { StaticScreenProps } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { isImportActive } from "@lotwright/core/entities/import-job";
import { describeImportStatus } from "@/components/imports/import-labels";
import { Screen, ScreenScrollView } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Card } from "@/components/ui/card";
import { ListItem } from "@/components/ui/list-item";
import { Notice } from "@/components/ui/notice";
import { ListSkeleton } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/lib/api/errors";
import { getEngine } from "@/lib/session/workspace";
import { useRow } from "@/lib/sync/hooks";

import { JobProgress } from "./_/job-progress";
import { JobReport } from "./_/job-report";

export function ImportProgressScreen({
  route,
}: StaticScreenProps<{ importId: string }>): ReactNode {
  const { importId } = route.params;
  // The synced row has no problem list, so each new version triggers a fetch.
  const syncedVersion = useRow("importJob", importId)?.version;
  const {
    data: job,
    error,
    refetch,
  } = useQuery({
    queryKey: ["importJob", importId, syncedVersion],
    queryFn: () =>
      getEngine().adapters.transport.api.importJob.get({ id: importId }),
    placeholderData: keepPreviousData,
    networkMode: "always",
    retry: false,
    gcTime: 0,
  });

  return (
    <Screen className="max-w-3xl">
      <ScreenHeader title="Import" />
      <ScreenScrollView>
        {error && (
          <Notice
            tone="danger"
            icon="circle-alert"
            message={getErrorMessage(error)}
            action={{ label: "Retry", onPress: () => void refetch() }}
          />
        )}
        {!job && !error && <ListSkeleton />}
        {job && (
          <>
            <Card>
              <ListItem {...describeImportStatus(job)} detail={job.title} />
            </Card>
            {isImportActive(job) ? (
              <JobProgress job={job} />
            ) : (
              <JobReport job={job} />
            )}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
